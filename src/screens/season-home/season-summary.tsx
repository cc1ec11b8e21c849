import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DetailLine } from '@/components/detail-line';
import { NetCostSummary } from '@/components/net-cost-summary';
import { TeamGradient } from '@/components/team-gradient';
import { TeamLogo } from '@/components/team-logo';
import { TicketCard } from '@/components/ticket-card';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { ProgressBar } from '@/components/ui/progress-bar';
import { formatSeasonYear, formatSeatLocation } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { formatCents } from '@/domain/money';
import { getSeasonTotals, type SeasonTotals } from '@/domain/season-totals';
import { hasTicketRecords } from '@/domain/seasons/season-summary';
import { useSaveChanges } from '@/hooks/use-save-changes';

function NetProceedsProgress({ totals }: { totals: SeasonTotals }): ReactElement {
  const { netProceedsCents } = totals;
  const totalCostCents = totals.packageCostCents + totals.separateCostCents;
  const fraction = netProceedsCents / Math.max(totalCostCents, 1);
  return (
    <View className="gap-1.5">
      <ProgressBar segments={[{ color: 'success', fraction }]} />
      <AppText variant="secondary" color="muted">
        {`${formatCents(netProceedsCents)} of ${formatCents(totalCostCents)} earned back`}
      </AppText>
    </View>
  );
}

/** The card above the list and, while the season has no records, the offer to import some. */
export const SeasonSummary = memo(function SeasonSummary({
  seasonData,
}: {
  seasonData: SeasonData;
}): ReactElement {
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const { season, team, events } = seasonData;
  const totals = getSeasonTotals(seasonData);

  return (
    <View className="gap-3 px-4 pb-2">
      <TicketCard>
        <TeamGradient team={team} className="flex-row items-center gap-3 p-4">
          <TeamLogo team={team} isInverted />
          <View className="flex-1 gap-0.5">
            <AppText
              role="heading"
              variant="heading"
              color="white"
              className="text-[20px] leading-[24px]"
            >
              {team.name}
            </AppText>
            <DetailLine
              parts={[formatSeasonYear(season), formatSeatLocation(season)]}
              color="white"
            />
          </View>
        </TeamGradient>
        <View className="gap-2 px-4 py-3">
          <NetCostSummary
            totals={totals}
            isOn={season.netCostOn}
            onChange={(netCostOn) =>
              saveChanges({ seasons: [{ before: season, after: { ...season, netCostOn } }] })
            }
          />
          <NetProceedsProgress totals={totals} />
        </View>
      </TicketCard>
      {events.length > 0 && !hasTicketRecords(seasonData) && (
        <Banner
          tone="info"
          icon="document-text"
          title="Keep a spreadsheet?"
          message="Bring in your sales so far."
          action={{
            label: 'Import',
            onPress: () => navigation.navigate('SpreadsheetImport', { seasonId: season.id }),
          }}
        />
      )}
    </View>
  );
});
