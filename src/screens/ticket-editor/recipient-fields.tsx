import type { ReactElement } from 'react';

import { RecipientField } from '@/components/ticket-forms/recipient-field';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH } from '@/domain/limits';

import type { TicketDraftProps } from './use-ticket-draft';

const NOTE_MIN_HEIGHT = 64;

interface RecipientFieldsProps extends TicketDraftProps {
  /** A stored name stays editable after its sale or gift is cleared. */
  hasStoredName: boolean;
}

export function RecipientFields({
  draft,
  onChange,
  hasStoredName,
}: RecipientFieldsProps): ReactElement {
  const { status, recipientName } = draft;
  const isNameShown =
    status === 'sold' || status === 'given' || hasStoredName || recipientName !== '';
  return (
    <>
      {isNameShown && (
        <RecipientField
          label={status === 'given' ? 'Given to' : 'Buyer'}
          value={recipientName}
          onChangeText={(name) => onChange({ recipientName: name })}
        />
      )}
      <TextField
        label="Buyer note"
        value={draft.buyerNote}
        onChangeText={(buyerNote) => onChange({ buyerNote })}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        style={{ minHeight: NOTE_MIN_HEIGHT }}
      />
    </>
  );
}
