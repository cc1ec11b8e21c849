import { formatCount } from '../labels';
import type { ShareLink } from '../models';
import { findPresetName, PRESET_LABELS } from './presets';
import { ROW_FILTER_LABELS } from './row-filters';
import type { SheetOptions } from './sheet-model';

/** The text fields of a link as typed. */
export interface LinkTexts {
  privateLabel: string;
  publicMessage: string;
}

type LinkSettings = Pick<
  ShareLink,
  'columns' | 'rowFilter' | 'timeZone' | 'privateLabel' | 'publicMessage'
>;

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function buildLinkSettings(options: SheetOptions, texts: LinkTexts): LinkSettings {
  return {
    columns: options.columns,
    rowFilter: options.rowFilter,
    timeZone: getDeviceTimeZone(),
    privateLabel: texts.privateLabel.trim() || null,
    publicMessage: texts.publicMessage.trim() || null,
  };
}

/** Formats as `For a buyer`, or `Sold, 12 columns` for options that match no preset. */
export function describeOptions(options: SheetOptions): string {
  const presetName = findPresetName(options);
  if (presetName) return PRESET_LABELS[presetName];
  return `${ROW_FILTER_LABELS[options.rowFilter]}, ${formatCount(options.columns.length, 'column')}`;
}

/** Returns the newest first. */
export function listActiveLinks(links: readonly ShareLink[], seasonId: string): ShareLink[] {
  return links
    .filter((link) => link.seasonId === seasonId && !link.revoked)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
