import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { COLUMN_LABELS, findDerivableColumn, PRIVATE_COLUMNS } from '@/domain/inventory/columns';
import type { SheetColumn } from '@/domain/inventory/sheet-model';

/** Warns about what the chosen columns reveal beyond a usual sheet. */
export function DisclosureBanner({ columns }: { columns: SheetColumn[] }): ReactElement {
  const privateLabels = columns
    .filter((column) => PRIVATE_COLUMNS.includes(column))
    .map((column) => COLUMN_LABELS[column]);
  const derivableColumn = findDerivableColumn(columns);
  return (
    <>
      {privateLabels.length > 0 && (
        <Banner
          tone="warning"
          icon="lock-open"
          title="Private details are on"
          message={`Anyone with this sheet can read: ${privateLabels.join(', ')}.`}
        />
      )}
      {derivableColumn && (
        <Banner
          tone="warning"
          icon="calculator"
          title={`${COLUMN_LABELS[derivableColumn]} can be worked out`}
          message="Profit is sold price minus fees and face value. Turn off one more of those to keep it to yourself."
        />
      )}
    </>
  );
}
