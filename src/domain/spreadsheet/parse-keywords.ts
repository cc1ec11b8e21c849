import type { ParseResult } from '../parse-result';
import type { DisplayStatus } from '../ticket-status';
import { normalizeText } from './cell-text';

export interface StatusCell {
  /** `void` is a sale that was cancelled or refunded. */
  status: DisplayStatus | 'void';
  isPayoutReceived?: boolean;
}

const TRUE_PATTERN = /^(?:yes|y|true|1|x|[✓✔✅☑]\ufe0f?)$/;
const FALSE_PATTERN = /^(?:no|n|false|0|not yet)$/;
const VOID_PATTERN = /\b(?:cancell?ed|refund(?:ed)?|void(?:ed)?|rejected|reversed|charge ?back)\b/;

const STATUS_PATTERNS: readonly [RegExp, StatusCell][] = [
  [VOID_PATTERN, { status: 'void' }],
  [
    /^(?:sold (?:and )?)?(?:paid(?: out| in full)?|(?:(?:payment|payout) )?received|deposited)$/,
    { status: 'sold', isPayoutReceived: true },
  ],
  [
    /^(?:sold )?(?:unpaid|not paid|owed|processing|(?:payment|payout) pending|pending(?: payment| payout)?|awaiting (?:payment|payout))$/,
    { status: 'sold', isPayoutReceived: false },
  ],
  [/^(?:(?:re)?sold|sell|completed?|confirmed|delivered|fulfilled)$/, { status: 'sold' }],
  [/^(?:listed|listing|active|for sale|on sale|selling|posted)$/, { status: 'listed' }],
  [/^(?:given|gave|gift|gifted|donated)(?: away)?(?: to .+)?$/, { status: 'given' }],
  [/^(?:unused|not used|missed|no show|wasted|expired)$/, { status: 'unused' }],
  [/^(?:attended|went|used)$/, { status: 'attended' }],
  [/^(?:going|attending|attend)$/, { status: 'attendancePlanned' }],
  [/^(?:held|hold|keep|keeping|kept|available|open|unsold|not sold|unlisted)$/, { status: 'held' }],
];

/** Returns undefined for `text` that is neither a yes nor a no. */
export function findBoolean(text: string): boolean | undefined {
  const keyword = normalizeText(text);
  if (TRUE_PATTERN.test(keyword)) return true;
  return FALSE_PATTERN.test(keyword) ? false : undefined;
}

export function parseAttended(text: string): ParseResult<boolean> {
  const value = findBoolean(text) ?? (findStatus(text)?.status === 'attended' || undefined);
  return value === undefined
    ? { isValid: false, message: 'Use yes or no.' }
    : { isValid: true, value };
}

/** Returns undefined for `text` that names no known status. */
export function findStatus(text: string): StatusCell | undefined {
  const keyword = normalizeText(text);
  return STATUS_PATTERNS.find(([pattern]) => pattern.test(keyword))?.[1];
}
