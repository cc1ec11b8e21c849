import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { STATUS_LABELS } from '@/domain/labels';
import type { TicketStatus } from '@/domain/models';
import type { TicketAmountField } from '@/domain/tickets/ticket-draft';
import { setDraftStatus } from '@/domain/tickets/ticket-draft-transitions';

import type { TicketDraftProps } from './use-ticket-draft';

const STATUSES: readonly TicketStatus[] = ['held', 'listed', 'sold', 'given', 'unused'];
const STATUS_OPTIONS = STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));

interface StatusControlProps extends TicketDraftProps {
  focusField: (field: TicketAmountField) => void;
}

/** Choosing Listed or Sold asks for its price. */
export function StatusControl({ draft, onChange, focusField }: StatusControlProps): ReactElement {
  const chooseStatus = (status: TicketStatus): void => {
    onChange(setDraftStatus(draft, status));
    if (status === 'listed') focusField('listPrice');
    if (status === 'sold') focusField('soldPrice');
  };
  return (
    <SegmentedControl
      label="Status"
      options={STATUS_OPTIONS}
      value={draft.status}
      onChange={chooseStatus}
    />
  );
}
