import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STATUS_TONES, StatusPill } from '@/components/status-pill';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { TINT_CLASSES } from '@/components/ui/tones';
import { STATUS_LABELS } from '@/domain/labels';
import type { Ticket } from '@/domain/models';
import { formatCompactCents } from '@/domain/money';
import { type DisplayStatus, getDisplayStatus } from '@/domain/ticket-status';

/** With more tickets than this, each chip shrinks to an icon. */
const MAX_PILL_COUNT = 4;

const STATUS_ICONS: Record<DisplayStatus, IconName> = {
  held: 'ticket-outline',
  listed: 'pricetag',
  sold: 'logo-usd',
  given: 'gift',
  unused: 'close',
  attendancePlanned: 'walk',
  attended: 'checkmark',
};

function formatTicketPrice(ticket: Ticket): string | undefined {
  const priceCents = ticket.soldPriceCents ?? ticket.listPriceCents;
  return priceCents === null ? undefined : formatCompactCents(priceCents);
}

function TicketIcon({ ticket }: { ticket: Ticket }): ReactElement {
  const status = getDisplayStatus(ticket);
  const tone = STATUS_TONES[status];
  return (
    <View className={`size-[22px] items-center justify-center rounded-pill ${TINT_CLASSES[tone]}`}>
      <Icon name={STATUS_ICONS[status]} size={13} color={tone} />
    </View>
  );
}

interface TicketChipsProps {
  tickets: readonly Ticket[];
  /** Lays the chips out in a right-aligned column instead of rows that fill the width. */
  isStacked: boolean;
  showsPrices: boolean;
}

export function TicketChips({ tickets, isStacked, showsPrices }: TicketChipsProps): ReactElement {
  return (
    <View className={isStacked ? 'items-end gap-1' : 'flex-row flex-wrap gap-1'}>
      {tickets.map((ticket) =>
        tickets.length > MAX_PILL_COUNT ? (
          <TicketIcon key={ticket.id} ticket={ticket} />
        ) : (
          <StatusPill
            key={ticket.id}
            status={getDisplayStatus(ticket)}
            detail={showsPrices ? formatTicketPrice(ticket) : undefined}
            className={isStacked ? undefined : 'grow items-center px-0.5'}
          />
        ),
      )}
    </View>
  );
}

/** The chips of an event that was not purchased, whose tickets are all held. */
export function MutedTicketChips({
  tickets,
  isStacked,
}: Omit<TicketChipsProps, 'showsPrices'>): ReactElement {
  return (
    <View className={`flex-row flex-wrap justify-end gap-1 ${isStacked ? 'max-w-[90px]' : ''}`}>
      {tickets.map(({ id }) =>
        tickets.length > MAX_PILL_COUNT ? (
          <View key={id} className="size-2 rounded-full border border-muted/40" />
        ) : (
          <View key={id} className="rounded-pill border border-dashed border-muted/30 px-1 py-px">
            <AppText variant="caption" color="muted">
              {STATUS_LABELS.held}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}
