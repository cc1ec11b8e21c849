import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { DateTimeRow } from '@/components/date-time-row';
import { Divider } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ToggleRow } from '@/components/ui/toggle';
import { formatIsoDate } from '@/domain/date-format';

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
