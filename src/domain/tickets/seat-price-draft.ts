import { type Change, mapToChanges } from '../change-set';
import { readAmountCents } from '../draft-fields';
import type { Ticket } from '../models';
import { type AmountBasis, getSeatAmountCents, suggestAmountText } from './seat-amounts';
import { filterBySeats } from './seat-selection';

/** One price for several seats, as entered in the sale, listing and face value forms. */
export interface SeatPriceDraft {
  seats: string[];
  basis: AmountBasis;
  /** Null until the user types; the field then shows the selected tickets' current price. */
  typedPriceText: string | null;
}

export function getPriceText(
  draft: SeatPriceDraft,
  tickets: readonly Ticket[],
  suggestedField: 'listPriceCents' | 'faceValueCents',
): string {
  const seatAmounts = filterBySeats(tickets, draft.seats).map((ticket) => ticket[suggestedField]);
  return draft.typedPriceText ?? suggestAmountText(seatAmounts, draft.basis);
}

/** Gives each of `tickets` its part of the price. Blank or invalid `priceText` gives no changes. */
export function buildSeatPriceChanges(
  tickets: readonly Ticket[],
  priceText: string,
  basis: AmountBasis,
  updateTicket: (ticket: Ticket, priceCents: number, index: number) => Ticket,
): Change<Ticket>[] {
  const priceCents = readAmountCents(priceText);
  if (priceCents === null) return [];
  return mapToChanges(tickets, (ticket, index) =>
    updateTicket(ticket, getSeatAmountCents(priceCents, basis, tickets.length, index), index),
  );
}
