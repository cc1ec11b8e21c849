import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';

import { formatCompactCents } from '../money';

interface AxisTick {
  value: number;
  label: string;
}

export interface Axis {
  min: number;
  max: number;
  ticks: AxisTick[];
}

const MAX_AMOUNT_INTERVAL_COUNT = 4;
/** The characters of date labels, with one space each, that fit under a chart on a narrow phone. */
const MAX_DATE_LABEL_LENGTH = 28;
const MIN_STEP_CENTS = 100;
const AMOUNT_UNITS = [
  { cents: 100_000_000, suffix: 'M' },
  { cents: 100_000, suffix: 'k' },
];

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minimumStep`. */
function getRoundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
}

/** Formats as `$500`, `$1.5k` or `−$2M`. */
function formatAmountTick(cents: number): string {
  const unit = AMOUNT_UNITS.find((candidate) => Math.abs(cents) >= candidate.cents);
  if (!unit) return formatCompactCents(cents);
  return `${cents < 0 ? '−' : ''}$${Math.abs(cents) / unit.cents}${unit.suffix}`;
}

/** Rounds `cents` up to a tick, unless that would leave most of an interval empty. */
function extendToTick(cents: number, step: number): number {
  return cents % step > step / 2 ? Math.ceil(cents / step) * step : cents;
}

/** Returns an axis that covers zero and all of `valuesCents`, with ticks at round dollar amounts. */
export function buildAmountAxis(valuesCents: readonly number[]): Axis {
  const lowest = valuesCents.reduce((min, cents) => Math.min(min, cents), 0);
  const highest = valuesCents.reduce((max, cents) => Math.max(max, cents), 0);
  const step = getRoundStep(
    Math.max((highest - lowest) / MAX_AMOUNT_INTERVAL_COUNT, MIN_STEP_CENTS),
  );
  const min = 0 - extendToTick(-lowest, step);
  const max = Math.max(extendToTick(highest, step), min > -step ? step : 0);

  const ticks: AxisTick[] = [];
  for (let value = min - (min % step); value <= max; value += step) {
    ticks.push({ value, label: formatAmountTick(value) });
  }
  return { min, max, ticks };
}

function listCalendarBoundaries(start: Date, end: Date): { dates: Date[]; pattern: string } {
  if (differenceInCalendarDays(end, start) <= 62) {
    return { dates: eachDayOfInterval({ start, end }), pattern: 'MMM d' };
  }
  if (end > addMonths(start, 30)) {
    return { dates: eachYearOfInterval({ start, end }), pattern: 'yyyy' };
  }
  const pattern = end > addMonths(start, 11) ? 'MMM ’yy' : 'MMM';
  return { dates: eachMonthOfInterval({ start, end }), pattern };
}

/** Returns an axis from `startMs` to `endMs`, with ticks at the starts of days, months or years. */
export function buildDateAxis(startMs: number, endMs: number): Axis {
  const { dates, pattern } = listCalendarBoundaries(new Date(startMs), new Date(endMs));
  const visibleDates = dates.filter((date) => date.getTime() >= startMs);
  const maxTickCount = Math.floor(MAX_DATE_LABEL_LENGTH / (pattern.length + 1));
  const stride = Math.ceil(visibleDates.length / maxTickCount);
  const ticks = visibleDates
    .filter((_, index) => index % stride === 0)
    .map((date) => ({ value: date.getTime(), label: format(date, pattern) }));
  return { min: startMs, max: endMs, ticks };
}
