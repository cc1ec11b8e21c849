import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Pill } from '@/components/ui/pill';
import type { UnmatchedRow } from '@/domain/spreadsheet/preview-model';

import { ChooseEventButton } from './choose-event-button';
import type { UpdateOptions } from './use-import-preview';

interface UnmatchedRowItemProps {
  row: UnmatchedRow;
  updateOptions: UpdateOptions;
}

export const UnmatchedRowItem = memo(function UnmatchedRowItem({
  row,
  updateOptions,
}: UnmatchedRowItemProps): ReactElement {
  return (
    <View className="flex-row items-start gap-2.5 px-3.5 py-3">
      <IconTile icon="help" tone="error" />
      <View className="flex-1 gap-1">
        <View accessible className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="bodyStrong">{`Row ${row.rowNumber}`}</AppText>
            <Pill label="Not matched" tone="error" />
          </View>
          <AppText variant="secondary" color="muted" numberOfLines={1}>
            {row.cells.filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="secondary">{row.reason}</AppText>
        </View>
        <ChooseEventButton row={row} updateOptions={updateOptions} />
      </View>
    </View>
  );
});
