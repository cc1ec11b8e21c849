import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { openPurchaseForm } from '@/components/ticket-forms/purchase-form';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuItem, openMenu } from '@/components/ui/menu-sheet';
import type { EventWithTickets } from '@/domain/models';
import { isPayoutPending } from '@/domain/ticket-status';
import { MARK_PAYOUT_RECEIVED } from '@/domain/tickets/bulk-actions';
import { useBulkAction } from '@/hooks/use-bulk-action';

export function EventMenuButton({ event }: { event: EventWithTickets }): ReactElement {
  const navigation = useNavigation();
  const unpaidTickets = event.tickets.filter(isPayoutPending);
  const runBulkAction = useBulkAction(unpaidTickets);
  const { id: eventId, seasonId } = event;

  const items: (MenuItem | false)[] = [
    unpaidTickets.length > 0 && {
      icon: 'wallet',
      title: 'Mark payout received',
      onPress: () => runBulkAction(MARK_PAYOUT_RECEIVED),
    },
    {
      icon: 'receipt',
      title: 'How I got these tickets',
      subtitle: 'In the package, separately, or not at all',
      onPress: () => openPurchaseForm(eventId),
    },
    event.manual && {
      icon: 'create',
      title: 'Edit or delete game',
      onPress: () => navigation.navigate('EventEditor', { seasonId, eventId }),
    },
    {
      icon: 'add-circle',
      title: 'Add another game',
      subtitle: 'Such as a playoff or preseason game',
      onPress: () => navigation.navigate('EventEditor', { seasonId }),
    },
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Game options"
      onPress={() =>
        openMenu(
          'Game options',
          items.filter((item) => item !== false),
        )
      }
    />
  );
}
