import { addDays } from 'date-fns/addDays';
import { closestTo } from 'date-fns/closestTo';
import { isExists } from 'date-fns/isExists';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { formatMonthDay } from '../date-format';
import type { ParseResult } from '../parse-result';

export type DateOrder = 'monthFirst' | 'dayFirst';

export interface DateCell {
  /** Local midnight. */
  date: Date;
  /** Minutes since local midnight, or null for a cell without a time. */
  timeMinutes: number | null;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** Day 0 of the serial numbers in which spreadsheet programs store dates. */
const SERIAL_EPOCH = new Date(1899, 11, 30);
const SERIAL_PATTERN = /^([45]\d{4})(?:[.,]\d+)?$/;
const OFFSET_TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:z|utc|gmt|([+-]\d\d(?::?\d\d)?))$/;
const TIME_PATTERN =
  /(?:\b|t)(\d{1,2})(?::(\d\d)(?::[\d.]+)?(?: ?([ap])\.?m?\b\.?)?| ?([ap])\.?m\b\.?)(?: [ecmp][sd]?t\b)?/;
const FILLER_PATTERN = /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|at|of|tb[ad])\b/g;

function normalizeDateText(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

/** Returns the time of day in `text` as minutes since midnight, or null if it has none. */
export function parseTimeMinutes(text: string): number | null {
  const match = TIME_PATTERN.exec(normalizeDateText(text));
  if (!match) return null;
  const hour = Number(match[1]);
  const meridiem = match[3] ?? match[4];
  // Without AM or PM, 7:05 is an evening start and 11:05 a morning one.
  const isAfternoon = meridiem ? meridiem === 'p' : hour < 10 || hour >= 12;
  return ((hour % 12) + (isAfternoon ? 12 : 0)) * 60 + Number(match[2] ?? 0);
}

/** Returns the numbers and month name of the date, without its weekday, time and ordinal suffix. */
function splitDateParts(text: string): string[] {
  return normalizeDateText(text)
    .replace(TIME_PATTERN, ' ')
    .replace(FILLER_PATTERN, ' ')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .split(/[\s,./@·()–-]+/)
    .filter(Boolean);
}

/** Returns the first two numbers of a date such as `11/2/26`, in which either may be the month. */
function getLeadingNumbers(text: string): [number, number] | null {
  const [first = '', second = ''] = splitDateParts(text);
  const isNumeric = /^\d{1,2}$/.test(first) && /^\d{1,2}$/.test(second);
  return isNumeric ? [Number(first), Number(second)] : null;
}

/** Returns the only order in which `text` is a date, or null if the order is open or irrelevant. */
function getRequiredOrder(text: string): DateOrder | null {
  const [first, second] = getLeadingNumbers(text) ?? [0, 0];
  if (first > 12 === second > 12) return null;
  return first > 12 ? 'dayFirst' : 'monthFirst';
}

/** Whether `text` gives different dates when read month first and day first. */
export function isDateOrderAmbiguous(text: string): boolean {
  const [first, second] = getLeadingNumbers(text) ?? [0, 0];
  return first !== second && first <= 12 && second <= 12;
}

/** Returns the order that `dateTexts` prove, or null if they prove neither or both. */
export function detectDateOrder(dateTexts: readonly string[]): DateOrder | null {
  const orders = new Set(dateTexts.flatMap((text) => getRequiredOrder(text) ?? []));
  return orders.size === 1 ? ([...orders][0] ?? null) : null;
}

function findMonthNumber(part: string): number {
  return part.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(part)) + 1;
}

/** Returns the month, the day and the optional year, in that order. */
function arrangeDateParts(parts: readonly string[], order: DateOrder): (string | undefined)[] {
  const [first = '', second = '', third] = parts;
  if (/^\d{4}$/.test(first)) return [second, third, first];
  if (findMonthNumber(first) > 0) return [first, second, third];
  const isDayFirst = findMonthNumber(second) > 0 || order === 'dayFirst';
  return isDayFirst ? [second, first, third] : [first, second, third];
}

function parseCalendarDate(text: string, order: DateOrder, referenceDate: Date): Date | undefined {
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial) return addDays(SERIAL_EPOCH, Number(serial));

  const parts = splitDateParts(text.replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3'));
  const [monthText = '', dayText, yearText] = arrangeDateParts(parts, order);
  if (parts.length > 3 || !/^(?:(?:20)?\d\d)?$/.test(yearText ?? '')) return undefined;

  const monthIndex = (findMonthNumber(monthText) || Number(monthText)) - 1;
  const years = yearText
    ? [2000 + Number(yearText.slice(-2))]
    : [-1, 0, 1].map((offset) => referenceDate.getFullYear() + offset);
  const dates = years
    .filter((year) => isExists(year, monthIndex, Number(dayText)))
    .map((year) => new Date(year, monthIndex, Number(dayText)));
  return closestTo(referenceDate, dates);
}

function parseOffsetTimestamp(text: string): DateCell | undefined {
  const [, dateText, timeText, offset = 'Z'] =
    OFFSET_TIMESTAMP_PATTERN.exec(normalizeDateText(text)) ?? [];
  if (dateText === undefined) return undefined;
  const instant = parseISO(`${dateText}T${timeText}${offset}`);
  if (!isValid(instant)) return undefined;
  return { date: startOfDay(instant), timeMinutes: instant.getHours() * 60 + instant.getMinutes() };
}

/**
 * Parses a date with an optional time. A timestamp with an offset is converted to local time, and a
 * date without a year takes the year that puts it closest to `referenceDate`.
 */
export function parseDateCell(
  text: string,
  order: DateOrder | null,
  referenceDate: Date,
): ParseResult<DateCell> {
  const timestamp = parseOffsetTimestamp(text);
  if (timestamp) return { isValid: true, value: timestamp };

  const knownOrder = getRequiredOrder(text) ?? order;
  const date = parseCalendarDate(text, knownOrder ?? 'monthFirst', referenceDate);
  if (!date) return { isValid: false, message: 'Write the date like Sep 29, 2026 or 9/29/26.' };

  if (knownOrder === null && isDateOrderAmbiguous(text)) {
    const dayFirstDate = parseCalendarDate(text, 'dayFirst', referenceDate) ?? date;
    const message = `It could be ${formatMonthDay(date)} or ${formatMonthDay(dayFirstDate)}. Choose how dates are written.`;
    return { isValid: false, message };
  }
  return { isValid: true, value: { date, timeMinutes: parseTimeMinutes(text) } };
}
