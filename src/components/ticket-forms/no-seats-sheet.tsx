import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { SeatOptions } from '@/domain/tickets/seat-selection';

interface NoSeatsSheetProps {
  title: string;
  options: SeatOptions;
  onClose: (isSaved: boolean) => void;
}

/** Replaces a several-seat form that has no seat to offer. */
export function NoSeatsSheet({ title, options, onClose }: NoSeatsSheetProps): ReactElement {
  const message =
    options.skipMessage !== ''
      ? `${options.skipMessage} To change a seat, open it from its game.`
      : 'Every ticket was deleted. Add a seat back from its game first.';
  return (
    <Sheet
      title={title}
      message={message}
      footer={<Button label="Close" variant="secondary" onPress={() => onClose(false)} />}
    />
  );
}
