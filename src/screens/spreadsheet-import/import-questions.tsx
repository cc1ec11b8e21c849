import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { quoteCell } from '@/domain/spreadsheet/cell-text';
import { FIELD_LABELS } from '@/domain/spreadsheet/import-fields';
import { setColumnField } from '@/domain/spreadsheet/match-columns';

import type { ImportEditor } from './use-import-preview';

const DATE_ORDER_OPTIONS = [
  { value: 'monthFirst', label: 'Month first' },
  { value: 'dayFirst', label: 'Day first' },
] as const;
const SEAT_FIELD_OPTIONS = [
  { value: 'seats', label: FIELD_LABELS.seats },
  { value: 'quantity', label: FIELD_LABELS.quantity },
] as const;

interface QuestionCardProps<Value> {
  title: string;
  message: string;
  options: readonly { value: Value; label: string }[];
  /** Null while the question is open. */
  value: Value | null;
  onChange: (value: Value) => void;
}

function QuestionCard<Value>({
  title,
  message,
  options,
  value,
  onChange,
}: QuestionCardProps<Value>): ReactElement {
  return (
    <Card className={value === null ? 'gap-1.5 border-warning pb-2.5' : 'gap-1.5 pb-2.5'}>
      <View accessible>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="muted">
          {message}
        </AppText>
      </View>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

/** The choices that the spreadsheet leaves open. Each shows only where it changes the result. */
export function ImportQuestions({ editor }: { editor: ImportEditor }): ReactElement {
  const { options, preview, updateOptions } = editor;
  const { columns } = options;
  const ambiguousColumn = columns.find(({ isAmbiguous }) => isAmbiguous);

  return (
    <>
      {preview.ambiguousDateText !== null && (
        <QuestionCard
          title="How are your dates written?"
          message={`${quoteCell(preview.ambiguousDateText)} can be read two ways.`}
          options={DATE_ORDER_OPTIONS}
          value={preview.dateOrder}
          onChange={(dateOrder) => updateOptions(() => ({ dateOrder }))}
        />
      )}
      {ambiguousColumn && (
        <QuestionCard
          title={`What is in ${quoteCell(ambiguousColumn.header)}?`}
          message="A 2 there could mean seat 2 or two seats."
          options={SEAT_FIELD_OPTIONS}
          value={null}
          onChange={(field) =>
            updateOptions(() => ({
              columns: setColumnField(columns, columns.indexOf(ambiguousColumn), field),
            }))
          }
        />
      )}
    </>
  );
}
