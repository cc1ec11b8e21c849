import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/screen-container';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { openChoiceSheet } from '@/components/ui/choice-sheet';
import { Icon } from '@/components/ui/icon';
import { ROW_CLASSES } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Touchable } from '@/components/ui/touchable';
import { quoteCell } from '@/domain/spreadsheet/cell-text';
import {
  type ColumnMatch,
  FIELD_LABELS,
  hasEventKeyColumn,
  IMPORT_FIELDS,
  type ImportField,
  isAmountField,
} from '@/domain/spreadsheet/import-fields';
import { listColumnCells, setColumnField } from '@/domain/spreadsheet/match-columns';
import type { Table } from '@/domain/spreadsheet/read-table';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { mergeClassNames } from '@/lib/class-names';

import type { ImportEditor, UpdateOptions } from './use-import-preview';

const SAMPLE_CELL_COUNT = 3;
const UNMATCHED_LABEL = 'Not imported';
const FIELD_CHOICES: { value: ImportField | 'none'; title: string }[] = [
  { value: 'none', title: UNMATCHED_LABEL },
  ...IMPORT_FIELDS.map((field) => ({ value: field, title: FIELD_LABELS[field] })),
];
const AMOUNT_BASIS_OPTIONS = [
  { value: 'total', label: 'Total' },
  { value: 'perSeat', label: 'Per seat' },
] as const;

interface ColumnRowProps {
  column: ColumnMatch;
  columnIndex: number;
  sampleCells: string[];
  updateOptions: UpdateOptions;
}

function ColumnRow({
  column,
  columnIndex,
  sampleCells,
  updateOptions,
}: ColumnRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const { header, field } = column;
  const fieldLabel = field ? FIELD_LABELS[field] : UNMATCHED_LABEL;

  async function chooseField(): Promise<void> {
    const title = `What is in ${quoteCell(header)}?`;
    const choice = await openChoiceSheet(title, FIELD_CHOICES, field ?? 'none');
    if (choice === undefined) return;
    updateOptions(({ columns }) => ({
      columns: setColumnField(columns, columnIndex, choice === 'none' ? null : choice),
    }));
  }

  return (
    <View>
      <Touchable
        label={`${header}, ${fieldLabel}`}
        onPress={chooseField}
        className={mergeClassNames(ROW_CLASSES, hasLargeText && 'flex-wrap gap-1.5')}
      >
        <View className={hasLargeText ? 'w-full' : 'flex-1'}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {header}
          </AppText>
          <AppText variant="secondary" color="muted" numberOfLines={1}>
            {[...new Set(sampleCells)].join(' · ') || 'Empty'}
          </AppText>
        </View>
        <View
          className={mergeClassNames(
            'flex-row items-center gap-1.5',
            hasLargeText ? 'shrink' : 'max-w-[60%]',
          )}
        >
          <Pill label={fieldLabel} tone={field ? 'primary' : 'muted'} className="shrink" />
          <Icon name="chevron-down" size={16} color="muted" />
        </View>
      </Touchable>
      {isAmountField(field) && (
        <SegmentedControl
          label={`${header} amounts`}
          className="mx-3.5 mb-3 bg-background"
          options={AMOUNT_BASIS_OPTIONS}
          value={column.amountBasis}
          onChange={(amountBasis) =>
            updateOptions(({ columns }) => ({
              columns: columns.map((other) =>
                other === column ? { ...other, amountBasis } : other,
              ),
            }))
          }
        />
      )}
    </View>
  );
}

export function ColumnList({
  table,
  editor,
}: {
  table: Table;
  editor: ImportEditor;
}): ReactElement {
  const { columns } = editor.options;
  return (
    <ScreenScrollView>
      {hasEventKeyColumn(columns) ? (
        <AppText variant="secondary" color="muted">
          Tap a column to change what it fills in. A total is split over its row’s seats.
        </AppText>
      ) : (
        <Banner
          tone="warning"
          icon="help-circle"
          title="Which column names the game?"
          message="Tap the one with the game date, home game number or opponent."
        />
      )}
      <RowGroup>
        {columns.map((column, columnIndex) => (
          <ColumnRow
            key={columnIndex}
            column={column}
            columnIndex={columnIndex}
            sampleCells={listColumnCells(table, columnIndex, SAMPLE_CELL_COUNT)}
            updateOptions={editor.updateOptions}
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}
