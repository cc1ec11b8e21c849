import { type ChangeSet, mapToChanges } from '../change-set';
import type { EventWithTickets, SeasonData, Ticket } from '../models';
import { formatAmountInput } from '../money';
import { markGiven, markSold } from '../ticket-status';
import { previewChanges } from './change-preview';
import {
  type FieldErrors,
  getAmountError,
  readAmountCents,
  readOptionalText,
} from '../draft-fields';
import {
  type FeeDraft,
  findCommonPlatform,
  getFeesText,
  PRIVATE_PLATFORM,
  selectPlatform,
} from './platform-fees';
import { buildPurchaseCostChanges } from './purchase';
import { getSeatAmountCents } from './seat-amounts';
import { buildSeatPriceChanges, getPriceText, type SeatPriceDraft } from './seat-price-draft';
import { filterBySeats, getSeatSelectionError } from './seat-selection';

export interface SaleDraft extends SeatPriceDraft, FeeDraft {
  purchaseCostText: string;
  recipientName: string;
  saleDate: string;
  isPayoutReceived: boolean;
}

export type SalePreset = Partial<SaleDraft> & Pick<SaleDraft, 'seats'>;

interface ParsedSaleDraft {
  priceText: string;
  errors: FieldErrors<'purchaseCost' | 'seats' | 'price' | 'fees'>;
  /** Complete only when `errors` is empty; until then it serves the live cost and profit. */
  changeSet: ChangeSet;
}

export function createSaleDraft(
  seasons: readonly SeasonData[],
  event: EventWithTickets,
  preset: SalePreset,
  todayIsoDate: string,
): SaleDraft {
  return {
    basis: 'total',
    typedPriceText: null,
    ...selectPlatform(seasons, findCommonPlatform(filterBySeats(event.tickets, preset.seats))),
    typedFeesText: null,
    purchaseCostText: '',
    recipientName: '',
    saleDate: todayIsoDate,
    isPayoutReceived: false,
    ...preset,
  };
}

/** Returns a private sale of `tickets` at their cost, with no fee. */
export function createReimbursementPreset(
  seasonData: SeasonData,
  tickets: readonly Ticket[],
  recipientName: string,
): SalePreset {
  const { costCents } = previewChanges(seasonData, { tickets: mapToChanges(tickets, markGiven) });
  return {
    seats: tickets.map(({ seat }) => seat),
    typedPriceText: formatAmountInput(costCents || null),
    platform: PRIVATE_PLATFORM,
    feeRatePermille: null,
    recipientName,
  };
}

export function parseSaleDraft(event: EventWithTickets, draft: SaleDraft): ParsedSaleDraft {
  const tickets = filterBySeats(event.tickets, draft.seats);
  const priceText = getPriceText(draft, tickets, 'listPriceCents');
  const feesText = getFeesText(draft, priceText);
  const feesCents = readAmountCents(feesText) ?? 0;

  const sellTicket = (ticket: Ticket, soldPriceCents: number, index: number): Ticket => ({
    ...markSold(ticket, {
      soldPriceCents,
      feesCents: getSeatAmountCents(feesCents, draft.basis, tickets.length, index),
      platform: readOptionalText(draft.platform),
      saleDate: draft.saleDate,
      isPayoutReceived: draft.isPayoutReceived,
    }),
    recipientName: readOptionalText(draft.recipientName),
  });

  const saleChanges = buildSeatPriceChanges(tickets, priceText, draft.basis, sellTicket);

  return {
    priceText,
    errors: {
      purchaseCost: getAmountError(draft.purchaseCostText),
      seats: getSeatSelectionError(draft.seats),
      price: getAmountError(priceText, 'Enter the sold price.'),
      fees: getAmountError(feesText),
    },
    changeSet: {
      events: buildPurchaseCostChanges(event, draft.purchaseCostText),
      tickets: saleChanges.length > 0 ? saleChanges : mapToChanges(tickets, (ticket) => ticket),
    },
  };
}
