import type { ReactElement } from 'react';

import { confirmAction } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/overlay-store';
import type { Ticket } from '@/domain/models';
import { formatCents } from '@/domain/money';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppActions } from '@/store/app-context';

interface DeleteTicketButtonProps {
  ticket: Ticket;
  /** Runs before the deletion, so that the editor closes without showing a missing ticket. */
  onConfirm: () => void;
}

export function DeleteTicketButton({ ticket, onConfirm }: DeleteTicketButtonProps): ReactElement {
  const { deleteTicket } = useAppActions();
  const deletion = useAsyncAction(async () => {
    await deleteTicket(ticket);
    showToast({ message: `Seat ${ticket.seat} deleted from this game.` });
  });

  const confirmDeletion = async (): Promise<void> => {
    const { soldPriceCents } = ticket;
    const records = soldPriceCents === null ? 'prices' : `${formatCents(soldPriceCents)} sale`;
    const isConfirmed = await confirmAction({
      title: 'Delete this ticket?',
      message: `Its ${records} and notes are removed for good. You can add seat ${ticket.seat} back later.`,
      confirmLabel: 'Delete ticket',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm();
    await deletion.run();
  };

  return <IconButton icon="trash-outline" label="Delete ticket" onPress={confirmDeletion} />;
}
