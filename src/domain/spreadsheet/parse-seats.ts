import type { ParseResult } from '../parse-result';
import { normalizeText, parseWholeNumber } from './cell-text';
import type { ImportField } from './import-fields';
import { parseSeatList } from '../schedule/seat-list';

/** The seats that a row asks for. Without either property, it covers every seat. */
interface SeatRequest {
  seats?: string[];
  quantity?: number;
}

const QUANTITY_PATTERN = /^(?:x ?(\d+)|(\d+) ?(?:x|seats?|tickets?|tix))$/;
/** Matches the `6-May` that a spreadsheet program turns the range `5-6` into. */
const DATE_LIKE_PATTERN = /^(?:\d{1,2}-[a-z]{3}|[a-z]{3}-\d{1,2}|\d{1,2}\/\d{1,2}\/\d{2,4})$/i;
const COMBINED_LOCATION_PATTERN = /^(.{1,40}?)[\s,/]+row:? ?(\w+)(?:[\s,/]+seats?:? ?(.+))?$/i;

/** Splits a cell such as `Sec 120, Row 9, Seats 5-6`. Returns undefined for any other `text`. */
export function splitCombinedLocation(
  text: string,
): Partial<Record<ImportField, string>> | undefined {
  const [, section, row, seats] = COMBINED_LOCATION_PATTERN.exec(text) ?? [];
  return section === undefined ? undefined : { section, row, seats };
}

function findQuantityPhrase(text: string): number | null {
  const phrase = normalizeText(text);
  if (phrase === 'pair') return 2;
  const match = QUANTITY_PATTERN.exec(phrase);
  return match ? Number(match[1] ?? match[2]) : null;
}

export function parseQuantity(text: string): ParseResult<number> {
  const quantity = parseWholeNumber(text) ?? findQuantityPhrase(text);
  return quantity === null
    ? { isValid: false, message: 'Use a whole number of seats, like 2.' }
    : { isValid: true, value: quantity };
}

/** Parses seat numbers such as `5-6`, a quantity such as `2 seats`, or `all`. */
export function parseSeatCell(text: string): ParseResult<SeatRequest> {
  if (/^(?:all|both)(?: seats)?$/.test(normalizeText(text))) return { isValid: true, value: {} };
  const quantity = findQuantityPhrase(text);
  if (quantity !== null) return { isValid: true, value: { quantity } };
  if (DATE_LIKE_PATTERN.test(text)) {
    const message = 'Your spreadsheet turned these seats into a date. Write them like 5 & 6.';
    return { isValid: false, message };
  }

  const seatText = String(parseWholeNumber(text) ?? text.normalize('NFKC').replace(/[/+]/g, ','));
  const result = parseSeatList(seatText);
  return result.isValid ? { isValid: true, value: { seats: result.value } } : result;
}

/** Reduces a section, row or seat label to a form in which `Sec. 012` equals `12`. */
export function normalizeLocationLabel(label: string): string {
  return normalizeText(String(parseWholeNumber(label) ?? label))
    .replace(/^(?:section|sect?|row)(?: |(?=\d))/, '')
    .replace(/ /g, '')
    .replace(/^0+(?=\d)/, '');
}
