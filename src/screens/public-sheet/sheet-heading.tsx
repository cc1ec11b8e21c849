import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TeamGradient } from '@/components/team-gradient';
import { TeamLogo } from '@/components/team-logo';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import {
  formatSheetDateLine,
  formatSheetSubtitle,
  formatSheetSummary,
} from '@/domain/inventory/sheet-labels';
import type { InventorySheet } from '@/domain/inventory/sheet-model';
import { useSheetExport } from '@/hooks/use-sheet-export';

/** The team, the holder's message, the ticket count and the CSV button. */
export function SheetHeading({ sheet }: { sheet: InventorySheet }): ReactElement {
  const csvExport = useSheetExport(sheet, 'csv');
  return (
    <View className="gap-3.5">
      <TeamGradient team={sheet.team} className="gap-3.5 overflow-hidden rounded-ticket p-4">
        <View className="flex-row items-center gap-3">
          <TeamLogo team={sheet.team} size={48} isInverted />
          <View className="flex-1">
            <AppText role="heading" variant="heading" color="white">
              {sheet.team.name}
            </AppText>
            <AppText variant="secondary" color="white">
              {formatSheetSubtitle(sheet)}
            </AppText>
          </View>
        </View>
        {sheet.publicMessage !== null && (
          <AppText selectable color="white">
            {sheet.publicMessage}
          </AppText>
        )}
      </TeamGradient>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="grow basis-48">
          <AppText variant="figureSmall" isTabular={false}>
            {formatSheetSummary(sheet)}
          </AppText>
          <AppText variant="secondary" color="muted">
            {formatSheetDateLine(sheet)}
          </AppText>
        </View>
        {sheet.events.length > 0 && (
          <Button
            label="CSV"
            accessibilityLabel="Export CSV"
            icon="download-outline"
            variant="secondary"
            isCompact
            onPress={csvExport.run}
            isLoading={csvExport.isPending}
          />
        )}
      </View>
    </View>
  );
}
