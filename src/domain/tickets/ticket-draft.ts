import {
  type FieldErrors,
  findInvalidField,
  getAmountError,
  readAmountCents,
  readOptionalText,
} from '../draft-fields';
import type { SeasonData, Ticket, TicketStatus } from '../models';
import { formatAmountInput } from '../money';
import { type FeeDraft, findLastFeeRatePermille, getFeesText } from './platform-fees';

/**
 * The Ticket Editor's fields. A flag or sale detail that `status` rules out stays in the draft and
 * is dropped by `applyTicketDraft`, so that retyping a price does not lose it.
 */
export interface TicketDraft extends FeeDraft {
  status: TicketStatus;
  purchaseCostText: string;
  faceValueText: string;
  listPriceText: string;
  soldPriceText: string;
  recipientName: string;
  buyerNote: string;
  saleDate: string | null;
  isPayoutReceived: boolean;
  isAttendancePlanned: boolean;
  attended: boolean;
  /** The list price and fee that a status change cleared, for relisting or a retyped sale. */
  clearedListPriceText: string;
  clearedFeesText: string | null;
}

export type TicketAmountField = 'purchaseCost' | 'faceValue' | 'listPrice' | 'soldPrice' | 'fees';

export function createTicketDraft(
  seasons: readonly SeasonData[],
  ticket: Ticket,
  todayIsoDate: string,
): TicketDraft {
  const isSold = ticket.status === 'sold';
  return {
    status: ticket.status,
    purchaseCostText: '',
    faceValueText: formatAmountInput(ticket.faceValueCents),
    listPriceText: formatAmountInput(ticket.listPriceCents),
    soldPriceText: formatAmountInput(ticket.soldPriceCents),
    platform: ticket.platform,
    // A suggestion must not add a fee to a sale that was recorded without one.
    feeRatePermille: isSold ? null : findLastFeeRatePermille(seasons, ticket.platform),
    typedFeesText: ticket.feesCents > 0 ? formatAmountInput(ticket.feesCents) : null,
    recipientName: ticket.recipientName ?? '',
    buyerNote: ticket.buyerNote ?? '',
    saleDate: isSold ? ticket.saleDate : todayIsoDate,
    isPayoutReceived: ticket.isPayoutReceived,
    isAttendancePlanned: ticket.isAttendancePlanned,
    attended: ticket.attended,
    clearedListPriceText: '',
    clearedFeesText: null,
  };
}

function getFeesError(draft: TicketDraft): string | undefined {
  const feesText = getFeesText(draft, draft.soldPriceText);
  if (draft.status !== 'sold' && readAmountCents(feesText)) return 'Fees need a sold price.';
  return getAmountError(feesText);
}

export function validateTicketDraft(draft: TicketDraft): FieldErrors<TicketAmountField> {
  const { status } = draft;
  return {
    purchaseCost: getAmountError(draft.purchaseCostText),
    faceValue: getAmountError(draft.faceValueText),
    listPrice: getAmountError(
      draft.listPriceText,
      status === 'listed' ? 'Enter the list price.' : undefined,
    ),
    soldPrice: getAmountError(
      draft.soldPriceText,
      status === 'sold' ? 'Enter the sold price.' : undefined,
    ),
    fees: getFeesError(draft),
  };
}

/** The platform of a cleared listing or sale is dropped, unless the user has picked another. */
function getSavedPlatform(ticket: Ticket, draft: TicketDraft): string | null {
  const isCleared = draft.status === 'held' && ticket.status !== 'held';
  return isCleared && draft.platform === ticket.platform ? null : readOptionalText(draft.platform);
}

/** Applies `draft` to `ticket`. The result can be stored once `validateTicketDraft` has no errors. */
export function applyTicketDraft(ticket: Ticket, draft: TicketDraft): Ticket {
  const { status } = draft;
  const isSold = status === 'sold';
  return {
    ...ticket,
    status,
    faceValueCents: readAmountCents(draft.faceValueText),
    listPriceCents: readAmountCents(draft.listPriceText),
    soldPriceCents: readAmountCents(draft.soldPriceText),
    feesCents: readAmountCents(getFeesText(draft, draft.soldPriceText)) ?? 0,
    platform: getSavedPlatform(ticket, draft),
    recipientName: readOptionalText(draft.recipientName),
    buyerNote: readOptionalText(draft.buyerNote),
    saleDate: isSold ? draft.saleDate : null,
    isPayoutReceived: isSold && draft.isPayoutReceived,
    isAttendancePlanned: status === 'held' && draft.isAttendancePlanned,
    attended: (status === 'held' || status === 'given') && draft.attended,
  };
}

/** Whether discarding `draft` would lose input, valid or not. */
export function hasDraftChanges(ticket: Ticket, draft: TicketDraft): boolean {
  return (
    draft.purchaseCostText !== '' ||
    findInvalidField(validateTicketDraft(draft)) !== undefined ||
    JSON.stringify(applyTicketDraft(ticket, draft)) !== JSON.stringify(ticket)
  );
}
