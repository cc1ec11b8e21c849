import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { openFaceValueForm } from '@/components/ticket-forms/face-value-form';
import { openGiftForm } from '@/components/ticket-forms/gift-form';
import { openListingForm } from '@/components/ticket-forms/listing-form';
import { openSaleForm } from '@/components/ticket-forms/sale-form';
import { AppText } from '@/components/ui/app-text';
import { CARD_CLASSES } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { isEventUpcoming } from '@/domain/event-time';
import type { EventWithTickets } from '@/domain/models';
import {
  CANCEL_PLANNED_ATTENDANCE,
  chooseAttendancePlanAction,
  MARK_UNUSED,
} from '@/domain/tickets/bulk-actions';
import { getDefaultSeats, getSeatOptions } from '@/domain/tickets/seat-selection';
import { useBulkAction } from '@/hooks/use-bulk-action';
import { useNow } from '@/hooks/use-now';
import { mergeClassNames } from '@/lib/class-names';

/** Fits the longest word of a label at the default text size. */
const MIN_TILE_WIDTH = 50;
const MIN_WIDE_TILE_WIDTH = 62;

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Makes the tile a toggle. */
  isOn?: boolean;
  isWide?: boolean;
}

function ActionTile({ label, icon, onPress, isOn, isWide }: ActionTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      onPress={() => onPress()}
      className={mergeClassNames(
        CARD_CLASSES,
        'grow items-center gap-1 py-3',
        isOn && 'border-primary bg-primary',
      )}
      style={{ flexBasis: (isWide ? MIN_WIDE_TILE_WIDTH : MIN_TILE_WIDTH) * fontScale }}
    >
      <Icon name={icon} size={22} color={isOn ? 'onPrimary' : 'primary'} />
      <AppText variant="label" color={isOn ? 'onPrimary' : 'foreground'} className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function SeatActionTiles({ event }: { event: EventWithTickets }): ReactElement {
  const now = useNow();
  const runBulkAction = useBulkAction(event.tickets);
  const planAction = chooseAttendancePlanAction(event.tickets);
  const saleSeats = getDefaultSeats(getSeatOptions([event]).selectableTickets);

  return (
    <View className="flex-row flex-wrap gap-1.5">
      <ActionTile
        label="Sell"
        icon="cash-outline"
        onPress={() => openSaleForm(event.id, { seats: saleSeats })}
      />
      <ActionTile
        label="List"
        icon="pricetag-outline"
        onPress={() => openListingForm([event.id])}
      />
      <ActionTile label="Give" icon="gift-outline" onPress={() => openGiftForm(event.id)} />
      {isEventUpcoming(event, now) ? (
        <ActionTile
          label="Going"
          icon="walk-outline"
          isOn={planAction === CANCEL_PLANNED_ATTENDANCE}
          onPress={() => runBulkAction(planAction)}
        />
      ) : (
        <ActionTile
          label="Unused"
          icon="remove-circle-outline"
          onPress={() => runBulkAction(MARK_UNUSED)}
        />
      )}
      <ActionTile
        label="Face value"
        isWide
        icon="ticket-outline"
        onPress={() => openFaceValueForm([event.id])}
      />
    </View>
  );
}
