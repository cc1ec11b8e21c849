import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subMonths } from 'date-fns/subMonths';

import { formatIsoDate } from '../date-format';
import { getEventStart, hasEventStarted } from '../event-time';
import { formatCount } from '../labels';
import { MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import type { EventRecord } from '../models';
import type { ParseResult } from '../parse-result';
import { normalizeText } from './cell-text';
import type { ImportField } from './import-fields';
import { type DateOrder, parseDateCell } from './parse-date';
import { listSaleWarnings, readAmounts, type RowAmounts } from './read-amounts';
import {
  listStatusWarnings,
  listVoidWarnings,
  readStatedStatus,
  resolveStatus,
  type RowStatus,
} from './read-status';
import { RowError, type RowReader } from './row-reader';
import { NAMED_PLATFORMS } from '../tickets/platform-fees';

/** Puts a sale date without a year between 11 months before its game and 1 month after. */
const SALE_REFERENCE_MONTHS = 5;
const MAX_SALE_DISTANCE_DAYS = 730;
const GIFT_RECIPIENT_PATTERN = /^(?:given|gave|gift|gifted|donated)(?: away)? to (.+)/i;
const PLATFORM_ALIASES = new Map([
  ['sh', 'stubhub'],
  ['sg', 'seatgeek'],
  ['tm', 'ticketmaster'],
  ['vivid', 'vividseats'],
]);

/** What a row says about its tickets. An undefined property leaves the ticket's value as it is. */
export interface TicketValues extends RowAmounts, RowStatus {
  platform?: string;
  saleDate?: string;
  recipientName?: string;
  buyerNote?: string;
}

export interface ValueOptions {
  dateOrder: DateOrder | null;
  /** The app's own export holds exact values, which are neither normalized nor flagged. */
  isFullExport: boolean;
  now: Date;
}

function readText(reader: RowReader, field: ImportField, maxLength: number): string | undefined {
  const text = reader.getText(field);
  if (Array.from(text).length > maxLength) {
    const limitText = formatCount(maxLength, 'character');
    throw new RowError(`${reader.describeCell(field)}: Use up to ${limitText}.`);
  }
  return text || undefined;
}

/** Returns the name in a status such as `Gave to Sam`. */
function findGiftRecipient(reader: RowReader): string | undefined {
  const name = [reader.getText('status'), reader.getText('soldPrice')]
    .map((text) => GIFT_RECIPIENT_PATTERN.exec(text)?.[1])
    .find(Boolean);
  return name && name.length <= MAX_TEXT_LENGTH ? name : undefined;
}

/** Returns the app's spelling of a known platform, or else `text`. */
function normalizePlatform(text: string): string {
  const compactName = normalizeText(text).replace(/ com$| /g, '');
  const name = PLATFORM_ALIASES.get(compactName) ?? compactName;
  return (
    NAMED_PLATFORMS.find((platform) => platform.toLowerCase().replace(' ', '') === name) ?? text
  );
}

function parseSaleDate(
  text: string,
  event: EventRecord,
  options: ValueOptions,
): ParseResult<string> {
  const eventStart = getEventStart(event);
  const referenceDate = subMonths(eventStart, SALE_REFERENCE_MONTHS);
  const result = parseDateCell(text, options.dateOrder, referenceDate);
  if (!result.isValid) return result;
  const distanceDays = Math.abs(differenceInCalendarDays(result.value.date, eventStart));
  return distanceDays > MAX_SALE_DISTANCE_DAYS && !options.isFullExport
    ? { isValid: false, message: 'That is more than two years from the game.' }
    : { isValid: true, value: formatIsoDate(result.value.date) };
}

/** The server refuses attendance before the start, so it becomes a plan to attend. */
function deferAttendance(values: TicketValues): TicketValues {
  if (values.status !== 'attended' && !(values.status === 'given' && values.attended))
    return values;
  return {
    ...values,
    status: values.status === 'given' ? 'given' : 'attendancePlanned',
    attended: false,
    warnings: [...values.warnings, 'This game hasn’t started, so it can’t be attended yet.'],
  };
}

/** Reads the values for `seatCount` tickets of `event`. Throws a `RowError` for an invalid row. */
export function readTicketValues(
  reader: RowReader,
  event: EventRecord,
  seatCount: number,
  options: ValueOptions,
): TicketValues {
  const amounts = readAmounts(reader, seatCount);
  const stated = readStatedStatus(reader);
  const status = resolveStatus(stated, amounts);
  const platform = readText(reader, 'platform', MAX_TEXT_LENGTH);
  const saleDate = reader.readCell('saleDate', (text) => parseSaleDate(text, event, options));

  const valueWarnings = listStatusWarnings(status, stated, amounts);
  if (status === 'sold' && !options.isFullExport) {
    valueWarnings.push(...listSaleWarnings(amounts), ...listVoidWarnings(reader, 'buyerNote'));
  }
  if (saleDate && amounts.soldPriceCents === undefined && valueWarnings.length === 0) {
    valueWarnings.push('The row has a sale date but no sold price.');
  }
  const values = {
    ...amounts,
    ...stated,
    status,
    saleDate,
    platform: platform && !options.isFullExport ? normalizePlatform(platform) : platform,
    recipientName: readText(reader, 'recipientName', MAX_TEXT_LENGTH) ?? findGiftRecipient(reader),
    buyerNote: readText(reader, 'buyerNote', MAX_NOTE_LENGTH),
    warnings: [...stated.warnings, ...valueWarnings],
  };
  return hasEventStarted(event, options.now) ? values : deferAttendance(values);
}
