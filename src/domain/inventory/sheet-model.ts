import type { components } from '@/lib/api/schema';

import { sumBy } from '../collections';

type Schemas = components['schemas'];

export type SheetColumn = Schemas['SheetColumn'];
export type RowFilter = Schemas['RowFilter'];
/** The app builds the same shape that the server sends to the holder of a link. */
export type InventorySheet = Schemas['InventorySheet'];
export type SheetEvent = Schemas['SheetEvent'];
/** A number is an amount in cents, and null is a blank cell. */
export type SheetValue = string | number | boolean | null;

export interface SheetOptions {
  /** In display order. */
  columns: SheetColumn[];
  rowFilter: RowFilter;
}

export function countSheetRows({ events }: InventorySheet): number {
  return sumBy(events, (event) => event.rows.length);
}
