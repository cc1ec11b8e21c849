/** Input limits, which the server enforces too. */
export const MAX_AMOUNT_CENTS = 10_000_000;
export const MAX_SEAT_COUNT = 20;
export const MAX_TEXT_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
