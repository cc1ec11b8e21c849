import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SheetTable } from '@/components/inventory/sheet-table';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { openChoiceSheet } from '@/components/ui/choice-sheet';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Touchable } from '@/components/ui/touchable';
import { findPresetName, PRESET_LABELS, PRESET_NAMES, PRESETS } from '@/domain/inventory/presets';
import { ROW_FILTER_LABELS, ROW_FILTERS } from '@/domain/inventory/row-filters';
import { EMPTY_SHEET_TITLES } from '@/domain/inventory/sheet-labels';
import {
  countSheetRows,
  type InventorySheet,
  type RowFilter,
  type SheetOptions,
} from '@/domain/inventory/sheet-model';
import { formatCount } from '@/domain/labels';

import { ColumnPicker } from './column-picker';
import { DisclosureBanner } from './disclosure-banner';

const EXCERPT_ROW_COUNT = 3;
const PRESET_OPTIONS = PRESET_NAMES.map((value) => ({ value, label: PRESET_LABELS[value] }));
const ROW_FILTER_SUBTITLES: Record<RowFilter, string> = {
  all: 'Every game that you have tickets for',
  upcoming: 'Games that have not started',
  available: 'Unsold tickets to upcoming games',
  sold: 'Only your sales',
};

interface RowFilterButtonProps {
  rowFilter: RowFilter;
  onChange: (rowFilter: RowFilter) => void;
}

function RowFilterButton({ rowFilter, onChange }: RowFilterButtonProps): ReactElement {
  const chooseFilter = async (): Promise<void> => {
    const choices = ROW_FILTERS.map((value) => ({
      value,
      title: ROW_FILTER_LABELS[value],
      subtitle: ROW_FILTER_SUBTITLES[value],
    }));
    const chosenFilter = await openChoiceSheet('Which tickets?', choices, rowFilter);
    if (chosenFilter !== undefined) onChange(chosenFilter);
  };
  return (
    <Touchable
      label={`Rows: ${ROW_FILTER_LABELS[rowFilter]}`}
      onPress={chooseFilter}
      className="min-h-11 shrink flex-row items-center gap-1"
    >
      <AppText variant="secondaryStrong" color="primary" className="shrink text-right">
        {ROW_FILTER_LABELS[rowFilter]}
      </AppText>
      <Icon name="chevron-down" size={14} color="primary" />
    </Touchable>
  );
}

interface SheetOptionsEditorProps {
  seasonId: string;
  /** Built from `options`. */
  sheet: InventorySheet;
  options: SheetOptions;
  onChange: (options: SheetOptions) => void;
}

/** The presets, columns and row filter, above the first rows of the resulting sheet. */
export function SheetOptionsEditor({
  seasonId,
  sheet,
  options,
  onChange,
}: SheetOptionsEditorProps): ReactElement {
  const navigation = useNavigation();
  const rowCount = countSheetRows(sheet);
  const ticketCount = formatCount(rowCount, 'ticket');

  return (
    <>
      <SegmentedControl
        label="Preset"
        options={PRESET_OPTIONS}
        value={findPresetName(options) ?? null}
        onChange={(presetName) => onChange(PRESETS[presetName])}
      />
      <SectionHeader title="Columns" isSubtle />
      <ColumnPicker
        columns={options.columns}
        onChange={(columns) => onChange({ ...options, columns })}
      />
      <DisclosureBanner columns={options.columns} />
      <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-3">
        <Touchable
          label={`Open the preview of ${ticketCount} full screen`}
          onPress={() => navigation.navigate('SheetPreview', { seasonId, options })}
          className="min-h-11 shrink flex-row items-center gap-1.5"
        >
          <AppText variant="overline" color="muted" className="shrink">
            Preview · {ticketCount}
          </AppText>
          <Icon name="expand" size={15} color="primary" />
        </Touchable>
        <RowFilterButton
          rowFilter={options.rowFilter}
          onChange={(rowFilter) => onChange({ ...options, rowFilter })}
        />
      </View>
      {rowCount > 0 ? (
        <SheetTable sheet={sheet} excerptRowCount={EXCERPT_ROW_COUNT} />
      ) : (
        <Card className="items-center gap-1 py-7">
          <AppText variant="bodyStrong">{EMPTY_SHEET_TITLES[options.rowFilter]}</AppText>
          <AppText variant="secondary" color="muted" className="text-center">
            {options.rowFilter === 'all'
              ? 'Add a game to this season to fill the sheet.'
              : 'Choose All games to see the whole season.'}
          </AppText>
        </Card>
      )}
    </>
  );
}
