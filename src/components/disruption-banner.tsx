import type { ReactElement } from 'react';

import { getDisruptionLabel } from '@/domain/labels';
import type { EventWithTickets } from '@/domain/models';

import { Banner } from './ui/banner';

function getMessage(event: EventWithTickets): string {
  if (event.tickets.some(({ status }) => status === 'sold')) {
    return 'A sale counts until you clear its sold price.';
  }
  return event.cancelled
    ? 'Its seats are left out of your costs.'
    : 'Your tickets move to the new date once it is set.';
}

/** Labels a cancelled or postponed event. Renders nothing for any other. */
export function DisruptionBanner({ event }: { event: EventWithTickets }): ReactElement | null {
  const label = getDisruptionLabel(event);
  if (label === null) return null;
  return (
    <Banner
      tone={event.cancelled ? 'error' : 'warning'}
      icon={event.cancelled ? 'close-circle' : 'time'}
      title={label}
      message={getMessage(event)}
    />
  );
}
