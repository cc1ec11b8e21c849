import type { AmountBasis } from '../tickets/seat-amounts';

/** What a column can be matched to, in the order that the holder chooses from. */
export const FIELD_LABELS = {
  date: 'Game date',
  time: 'Game time',
  opponent: 'Opponent',
  gameNumber: 'Home game number',
  section: 'Section',
  row: 'Row',
  seats: 'Seat numbers',
  lastSeat: 'Last seat',
  quantity: 'Number of seats',
  status: 'Status',
  faceValue: 'Face value',
  listPrice: 'List price',
  soldPrice: 'Sold price',
  fees: 'Fees',
  payout: 'Payout',
  platform: 'Platform',
  attended: 'Attended',
  saleDate: 'Sale date',
  payoutReceived: 'Payout received',
  recipientName: 'Buyer',
  buyerNote: 'Buyer note',
};

export type ImportField = keyof typeof FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(FIELD_LABELS) as ImportField[];

/** The fields that identify a game. An import needs at least one. */
export const EVENT_KEY_FIELDS: readonly ImportField[] = ['date', 'gameNumber', 'opponent'];

const AMOUNT_FIELDS = ['faceValue', 'listPrice', 'soldPrice', 'fees', 'payout'] as const;

export type AmountField = (typeof AMOUNT_FIELDS)[number];

export function isAmountField(field: ImportField | null): field is AmountField {
  return AMOUNT_FIELDS.some((amountField) => amountField === field);
}

export interface ColumnMatch {
  header: string;
  /** Null leaves the column out. No two columns have the same field. */
  field: ImportField | null;
  amountBasis: AmountBasis;
  /** Set on a `seats` column whose numbers are equally valid as quantities. */
  isAmbiguous: boolean;
}

export function hasEventKeyColumn(columns: readonly ColumnMatch[]): boolean {
  return columns.some(({ field }) => field !== null && EVENT_KEY_FIELDS.includes(field));
}
