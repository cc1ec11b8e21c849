import { ALL_COLUMNS, PRIVATE_COLUMNS } from './columns';
import type { SheetColumn, SheetOptions } from './sheet-model';

type PresetName = 'default' | 'availableWithPrice' | 'availableWithoutPrice';

export const PRESET_LABELS: Record<PresetName, string> = {
  default: 'Full sheet',
  availableWithPrice: 'For a buyer',
  availableWithoutPrice: 'For a friend',
};

export const PRESET_NAMES = Object.keys(PRESET_LABELS) as PresetName[];

const AVAILABILITY_COLUMNS: SheetColumn[] = [
  'date',
  'time',
  'opponent',
  'homeAway',
  'section',
  'row',
  'seat',
];

export const PRESETS: Record<PresetName, SheetOptions> = {
  default: {
    columns: ALL_COLUMNS.filter((column) => !PRIVATE_COLUMNS.includes(column)),
    rowFilter: 'all',
  },
  availableWithPrice: { columns: [...AVAILABILITY_COLUMNS, 'listPrice'], rowFilter: 'available' },
  availableWithoutPrice: { columns: AVAILABILITY_COLUMNS, rowFilter: 'available' },
};

export function areOptionsEqual(first: SheetOptions, second: SheetOptions): boolean {
  return first.rowFilter === second.rowFilter && first.columns.join() === second.columns.join();
}

export function findPresetName(options: SheetOptions): PresetName | undefined {
  return PRESET_NAMES.find((presetName) => areOptionsEqual(PRESETS[presetName], options));
}
