import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TeamGradient } from '@/components/team-gradient';
import { TeamLogo } from '@/components/team-logo';
import { TicketCard, TicketCardPerforation } from '@/components/ticket-card';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount, formatSeasonYear } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { formatCents } from '@/domain/money';
import { type ColumnMatch, isAmountField } from '@/domain/spreadsheet/import-fields';

import type { ImportEditor } from './use-import-preview';

interface ImportSummaryProps {
  sourceName: string;
  seasonData: SeasonData;
  editor: ImportEditor;
  onShowColumns: () => void;
}

/** Names the basis of each amount column, and the columns that are left out, one line each. */
function describeColumns(columns: readonly ColumnMatch[]): string {
  const joinHeaders = (isMatch: (column: ColumnMatch) => boolean): string =>
    columns
      .filter(isMatch)
      .map(({ header }) => header)
      .join(', ');
  const totalHeaders = joinHeaders(
    (column) => isAmountField(column.field) && column.amountBasis === 'total',
  );
  const perSeatHeaders = joinHeaders(
    (column) => isAmountField(column.field) && column.amountBasis === 'perSeat',
  );
  const unmatchedHeaders = joinHeaders(({ field }) => field === null);
  return [
    !totalHeaders && !perSeatHeaders && 'No column is matched to a price.',
    perSeatHeaders && `Read per seat: ${perSeatHeaders}`,
    totalHeaders && `Read as totals: ${totalHeaders}`,
    unmatchedHeaders && `Not imported: ${unmatchedHeaders}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function ImportSummary({
  sourceName,
  seasonData: { season, team },
  editor: { options, preview },
  onShowColumns,
}: ImportSummaryProps): ReactElement {
  const { salesCents, feesCents, soldTicketCount } = preview.totals;
  const columnsText = describeColumns(options.columns);

  return (
    <TicketCard>
      <TeamGradient team={team} className="flex-row items-center gap-3 px-4 py-3">
        <TeamLogo team={team} isInverted />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="subheading" color="white" numberOfLines={1}>
            {sourceName}
          </AppText>
          <AppText variant="secondary" color="white">
            {`Into ${team.shortName} ${formatSeasonYear(season)}`}
          </AppText>
        </View>
      </TeamGradient>
      <View accessible className="px-4 pb-3.5 pt-3">
        <AppText variant="overline" color="muted">
          Sales
        </AppText>
        <AppText variant="figure">{formatCents(salesCents)}</AppText>
        <AppText variant="secondary" color="muted">
          {`${formatCount(soldTicketCount, 'ticket')} sold · ${formatCents(feesCents)} in fees`}
        </AppText>
      </View>
      <TicketCardPerforation />
      <Touchable
        label={`Change columns, ${columnsText}`}
        onPress={onShowColumns}
        className="min-h-12 flex-row flex-wrap items-center gap-x-3 px-4 py-3"
      >
        <AppText variant="secondary" color="muted" numberOfLines={8} className="grow basis-44">
          {columnsText}
        </AppText>
        <AppText variant="secondaryStrong" color="primary">
          Change
        </AppText>
      </Touchable>
    </TicketCard>
  );
}
