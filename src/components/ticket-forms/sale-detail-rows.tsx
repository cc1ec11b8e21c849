import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { formatIsoDate } from '@/domain/date-format';

import { DateTimeRow } from '../date-time-row';
import { Divider } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { ToggleRow } from '../ui/toggle';

interface SaleDetailRowsProps {
  /** Null for an imported sale that has no date. */
  saleDate: string | null;
  isPayoutReceived: boolean;
  onChange: (changes: { saleDate: string } | { isPayoutReceived: boolean }) => void;
}

/** The sale date and payout rows of a `RowGroup`. */
export function SaleDetailRows({
  saleDate,
  isPayoutReceived,
  onChange,
}: SaleDetailRowsProps): ReactElement {
  const setSaleDate = (date: Date): void => onChange({ saleDate: formatIsoDate(date) });
  return (
    <>
      {saleDate === null ? (
        <ListRow title="Sold on" value="Add a date" onPress={() => setSaleDate(new Date())} />
      ) : (
        <DateTimeRow
          mode="date"
          label="Sold on"
          value={parseISO(saleDate)}
          onChange={setSaleDate}
        />
      )}
      <Divider />
      <ToggleRow
        title="Payout received"
        isOn={isPayoutReceived}
        onChange={(isOn) => onChange({ isPayoutReceived: isOn })}
      />
    </>
  );
}
