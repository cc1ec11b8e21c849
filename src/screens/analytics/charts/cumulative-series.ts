import type { Tone } from '@/components/ui/tones';
import type { CumulativePoint } from '@/domain/analytics/build-analytics';

export type AmountKey = Exclude<keyof CumulativePoint, 'dateMs'>;

export interface Series {
  key: AmountKey;
  label: string;
  color: Tone;
  strokeWidth: number;
  strokeDasharray?: string;
}

/** Returns the chart's lines, in drawing order. Their strokes differ in more than color. */
export function listSeries(lastPoint: CumulativePoint): Series[] {
  const profitColor = lastPoint.profitCents < 0 ? 'error' : 'success';
  return [
    { key: 'costCents', label: 'Cost', color: 'muted', strokeWidth: 2, strokeDasharray: '2 5' },
    { key: 'salesCents', label: 'Sales', color: 'info', strokeWidth: 2 },
    { key: 'profitCents', label: 'Profit', color: profitColor, strokeWidth: 3 },
  ];
}
