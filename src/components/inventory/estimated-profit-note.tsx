import type { ReactElement } from 'react';

import { ESTIMATED_PROFIT_NOTE } from '@/domain/inventory/sheet-labels';
import type { InventorySheet } from '@/domain/inventory/sheet-model';

import { AppText } from '../ui/app-text';

export function EstimatedProfitNote({ sheet }: { sheet: InventorySheet }): ReactElement | null {
  if (!sheet.isProfitEstimated) return null;
  return (
    <AppText variant="caption" color="muted">
      {ESTIMATED_PROFIT_NOTE}
    </AppText>
  );
}
