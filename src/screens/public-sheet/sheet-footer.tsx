import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { AFFILIATION_NOTE } from '@/domain/inventory/sheet-labels';

export function SheetFooter(): ReactElement {
  return (
    <AppText variant="caption" color="muted" className="py-4 text-center">
      {`Read-only sheet shared with Homestand.\n${AFFILIATION_NOTE}`}
    </AppText>
  );
}
