import type { PreviewRow } from './preview-model';

export type PreviewFilter = 'all' | 'flagged' | 'unmatched' | 'overwrites';

export const PREVIEW_FILTERS: Record<PreviewFilter, (row: PreviewRow) => boolean> = {
  all: () => true,
  flagged: (row) => row.kind === 'matched' && row.warnings.length > 0,
  unmatched: (row) => row.kind === 'unmatched',
  overwrites: (row) => row.kind === 'matched' && row.isIncluded && row.overwrites.length > 0,
};
