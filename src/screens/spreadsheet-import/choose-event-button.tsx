import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { openChoiceSheet } from '@/components/ui/choice-sheet';
import { formatEventDateTime } from '@/domain/date-format';
import { formatMatchup, getDisruptionLabel } from '@/domain/labels';
import type { PreviewRow } from '@/domain/spreadsheet/preview-model';

import type { UpdateOptions } from './use-import-preview';

interface ChooseEventButtonProps {
  row: PreviewRow;
  updateOptions: UpdateOptions;
}

/** Lets the holder pick among the row's candidate events, if it has any. */
export function ChooseEventButton({
  row,
  updateOptions,
}: ChooseEventButtonProps): ReactElement | null {
  const { rowNumber, candidates } = row;
  if (candidates.length === 0) return null;
  const label = row.kind === 'matched' ? 'Change game' : 'Choose game';

  async function chooseEvent(): Promise<void> {
    const choices = candidates.map((event) => ({
      value: event.id,
      title: formatEventDateTime(event),
      subtitle: [formatMatchup(event), getDisruptionLabel(event)].filter(Boolean).join(' · '),
    }));
    const selectedId = row.kind === 'matched' ? row.event.id : null;
    const eventId = await openChoiceSheet(`Which game is row ${rowNumber}?`, choices, selectedId);
    if (eventId === undefined) return;
    updateOptions(({ eventIdsByRowNumber }) => ({
      eventIdsByRowNumber: { ...eventIdsByRowNumber, [rowNumber]: eventId },
    }));
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={label}
      accessibilityLabel={`${label} for row ${rowNumber}`}
      className="mt-1 self-start bg-background"
      onPress={chooseEvent}
    />
  );
}
