import { useState } from 'react';

import { formatIsoDate } from '@/domain/date-format';
import type { Ticket } from '@/domain/models';
import { createTicketDraft, type TicketDraft } from '@/domain/tickets/ticket-draft';
import { useAppState } from '@/store/app-context';

interface TicketEdit {
  /** The ticket that `draft` was created from. */
  originalTicket: Ticket;
  draft: TicketDraft;
}

export interface TicketDraftProps {
  draft: TicketDraft;
  onChange: (changes: Partial<TicketDraft>) => void;
}

/** The draft follows `ticket` until the first edit; after that, a sync no longer alters it. */
export function useTicketDraft(ticket: Ticket): TicketEdit & TicketDraftProps {
  const seasons = useAppState((state) => state.data.seasons);
  const [startedEdit, setStartedEdit] = useState<TicketEdit | null>(null);
  const edit = startedEdit ?? {
    originalTicket: ticket,
    draft: createTicketDraft(seasons, ticket, formatIsoDate(new Date())),
  };
  return {
    ...edit,
    onChange: (changes) => setStartedEdit({ ...edit, draft: { ...edit.draft, ...changes } }),
  };
}
