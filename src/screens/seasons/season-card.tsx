import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TeamLogo } from '@/components/team-logo';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Touchable } from '@/components/ui/touchable';
import type { SeasonData } from '@/domain/models';
import { formatCents } from '@/domain/money';
import { getSeasonTotals, type SeasonTotals } from '@/domain/season-totals';
import { formatSeparateCost, getDisplayedCost } from '@/domain/seasons/displayed-cost';
import { formatSeasonCounts } from '@/domain/seasons/season-summary';

function TicketStatusBar({ counts }: { counts: SeasonTotals['ticketCounts'] }): ReactElement {
  const ticketCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const getFraction = (count: number): number => (ticketCount === 0 ? 0 : count / ticketCount);
  return (
    <ProgressBar
      segments={[
        { color: 'success', fraction: getFraction(counts.sold) },
        { color: 'info', fraction: getFraction(counts.listed) },
        {
          color: 'statusAttended',
          fraction: getFraction(counts.attended + counts.attendancePlanned),
        },
        { color: 'statusGiven', fraction: getFraction(counts.given) },
        { color: 'warning', fraction: getFraction(counts.unused) },
      ]}
    />
  );
}

interface SeasonCardProps {
  seasonData: SeasonData;
  subtitle: string;
}

export const SeasonCard = memo(function SeasonCard({
  seasonData,
  subtitle,
}: SeasonCardProps): ReactElement {
  const navigation = useNavigation();
  const { season, team } = seasonData;
  const totals = getSeasonTotals(seasonData);
  const { cents, isAhead } = getDisplayedCost(totals, season.netCostOn);
  const costName = season.netCostOn ? 'net cost' : 'package cost';
  const costCaption = isAhead ? 'ahead' : costName;
  const details = [
    formatSeasonCounts(seasonData),
    formatSeparateCost(totals, season.netCostOn),
  ].filter((line) => line !== null);

  return (
    <Touchable
      label={[team.name, subtitle, `${formatCents(cents)} ${costCaption}`, ...details].join(', ')}
      onPress={() => navigation.navigate('SeasonHome', { seasonId: season.id })}
      className="mt-3"
    >
      <Card className="gap-2.5">
        <View className="flex-row items-center gap-3">
          <TeamLogo team={team} />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <View className="grow basis-[88px]">
              <AppText variant="bodyStrong">{team.name}</AppText>
              <AppText variant="secondary" color="muted">
                {subtitle}
              </AppText>
            </View>
            <View className="items-end">
              <AppText variant="figureSmall" color={isAhead ? 'success' : 'foreground'}>
                {formatCents(cents)}
              </AppText>
              <AppText variant="caption" color="muted">
                {costCaption}
              </AppText>
            </View>
          </View>
        </View>
        <TicketStatusBar counts={totals.ticketCounts} />
        <AppText variant="caption" color="muted" className="-mt-1">
          {details.join('\n')}
        </AppText>
      </Card>
    </Touchable>
  );
});
