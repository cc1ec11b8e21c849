import { isAmountBlank, readAmountCents } from '../draft-fields';
import type { TicketStatus } from '../models';
import type { TicketDraft } from './ticket-draft';

function clearSale(draft: TicketDraft): TicketDraft {
  if (draft.status !== 'sold') return draft;
  return { ...draft, soldPriceText: '', typedFeesText: null, clearedFeesText: draft.typedFeesText };
}

function clearListPrice(draft: TicketDraft): TicketDraft {
  if (isAmountBlank(draft.listPriceText)) return draft;
  return { ...draft, listPriceText: '', clearedListPriceText: draft.listPriceText };
}

function restoreListPrice(draft: TicketDraft): TicketDraft {
  const listPriceText = draft.listPriceText || draft.clearedListPriceText;
  return { ...draft, listPriceText, clearedListPriceText: '' };
}

export function setDraftStatus(draft: TicketDraft, status: TicketStatus): TicketDraft {
  if (status === draft.status) return draft;
  switch (status) {
    case 'sold': {
      const typedFeesText = draft.typedFeesText ?? draft.clearedFeesText;
      return { ...restoreListPrice(draft), status, typedFeesText };
    }
    case 'listed':
      return { ...restoreListPrice(clearSale(draft)), status };
    case 'held':
      return { ...clearListPrice(clearSale(draft)), status };
    case 'given':
    case 'unused':
      return { ...clearListPrice(clearSale(draft)), status, platform: null, feeRatePermille: null };
  }
}

/** Entering a list price lists a ticket that is not sold; clearing it returns a listed one to held. */
export function setDraftListPrice(draft: TicketDraft, listPriceText: string): TicketDraft {
  const editedDraft = { ...draft, listPriceText, clearedListPriceText: '' };
  if (draft.status === 'sold') return editedDraft;
  if (!isAmountBlank(listPriceText)) return { ...editedDraft, status: 'listed' };
  const isCleared = !isAmountBlank(draft.listPriceText);
  return isCleared ? { ...editedDraft, status: 'held' } : editedDraft;
}

/** Entering a sold price sells the ticket; clearing it returns the ticket to held. */
export function setDraftSoldPrice(draft: TicketDraft, soldPriceText: string): TicketDraft {
  if (!isAmountBlank(soldPriceText)) return { ...setDraftStatus(draft, 'sold'), soldPriceText };
  const isCleared = !isAmountBlank(draft.soldPriceText);
  return { ...(isCleared ? setDraftStatus(draft, 'held') : draft), soldPriceText };
}

/** Attending a listed ticket unlists it. The caller checks `getAttendanceError` first. */
export function setDraftAttended(draft: TicketDraft, attended: boolean): TicketDraft {
  if (!attended) return { ...draft, attended };
  const unlistedDraft = draft.status === 'listed' ? setDraftStatus(draft, 'held') : draft;
  return { ...unlistedDraft, attended, isAttendancePlanned: false };
}

/** Returns the cleared list price that a held ticket can be relisted at, or null. */
export function getRelistPriceCents(draft: TicketDraft): number | null {
  return draft.status === 'held' && !draft.attended
    ? readAmountCents(draft.clearedListPriceText)
    : null;
}
