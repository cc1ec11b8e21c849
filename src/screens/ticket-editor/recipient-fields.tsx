import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecipientField } from '@/components/ticket-forms/recipient-field';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import type { Ticket } from '@/domain/models';

import type { TicketDraftProps } from './use-ticket-draft';

const MAX_SHORT_NOTE_LENGTH = 16;

interface RecipientFieldsProps extends TicketDraftProps {
  /** Decides the layout, which therefore does not change while the user types. */
  originalTicket: Ticket;
}

export function RecipientFields({
  draft,
  onChange,
  originalTicket,
}: RecipientFieldsProps): ReactElement {
  const { status, recipientName } = draft;
  // A name stays editable after its sale or gift is cleared.
  const hasName = originalTicket.recipientName !== null || recipientName !== '';
  const isNoteLong = (originalTicket.buyerNote?.length ?? 0) > MAX_SHORT_NOTE_LENGTH;
  const fieldClassName = isNoteLong ? 'basis-full' : 'grow basis-1/3';

  return (
    <View className="flex-row flex-wrap gap-3">
      {(status === 'sold' || status === 'given' || hasName) && (
        <RecipientField
          label={status === 'given' ? 'Given to' : 'Buyer'}
          value={recipientName}
          onChangeText={(name) => onChange({ recipientName: name })}
          className={fieldClassName}
        />
      )}
      <TextField
        label="Buyer note"
        value={draft.buyerNote}
        onChangeText={(buyerNote) => onChange({ buyerNote })}
        maxLength={MAX_NOTE_LENGTH}
        multiline={isNoteLong}
        className={fieldClassName}
      />
    </View>
  );
}
