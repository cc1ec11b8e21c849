import { foldText } from '../text';

const MAX_QUOTED_LENGTH = 40;

/** Folds `text`, and reduces its punctuation and whitespace to single spaces. */
export function normalizeText(text: string): string {
  return foldText(text)
    .replace(/[\s!"#$&()*+,./:;<=>?[\\\]^_`{|}~–—-]+/g, ' ')
    .trim();
}

/** Whether a date, number or keyword cell is empty or holds a placeholder such as `-` or `n/a`. */
export function isBlankCell(text: string): boolean {
  return /^[\s$]*(?:[-–—]+|n\/?a|tbd)?$/i.test(text);
}

/** Parses `12`, `#12` or `12.0`. Returns null for any other `text`. */
export function parseWholeNumber(text: string): number | null {
  const digits = /^#?\s*(\d{1,6})(?:[.,]0+)?$/.exec(text.normalize('NFKC'))?.[1];
  return digits === undefined ? null : Number(digits);
}

/** Quotes a cell for a message, truncating a long one. */
export function quoteCell(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}
