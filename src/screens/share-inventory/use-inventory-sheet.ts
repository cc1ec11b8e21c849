import { useMemo } from 'react';

import { buildSheet } from '@/domain/inventory/build-sheet';
import { getDeviceTimeZone } from '@/domain/inventory/share-link';
import type { InventorySheet, SheetOptions } from '@/domain/inventory/sheet-model';
import type { SeasonData } from '@/domain/models';
import { useNow } from '@/hooks/use-now';
import { useAppState } from '@/store/app-context';

export function useInventorySheet(seasonData: SeasonData, options: SheetOptions): InventorySheet {
  const teamsById = useAppState((state) => state.data.teamsById);
  const now = useNow();
  return useMemo(
    () => buildSheet(seasonData, options, { teamsById, now, timeZone: getDeviceTimeZone() }),
    [seasonData, options, teamsById, now],
  );
}
