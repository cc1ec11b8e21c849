import * as fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '@/domain/limits';
import { formatAmountInput } from '@/domain/money';
import { markGiven, markListed } from '@/domain/ticket-status';

import {
  applyBulkAction,
  CANCEL_PLANNED_ATTENDANCE,
  MARK_ATTENDED,
  MARK_PAYOUT_RECEIVED,
  MARK_UNUSED,
  PLAN_ATTENDANCE,
  UNLIST,
  UNLIST_AND_PLAN_ATTENDANCE,
} from './bulk-actions';
import { findInvalidField } from '../draft-fields';
import { rebaseTicketChange } from './rebase-change';
import { createSaleDraft, parseSaleDraft } from './sale-draft';
import {
  applyTicketDraft,
  createTicketDraft,
  hasDraftChanges,
  validateTicketDraft,
} from './ticket-draft';
import {
  setDraftAttended,
  setDraftListPrice,
  setDraftSoldPrice,
  setDraftStatus,
} from './ticket-draft-transitions';
import { buildEvent, buildTicket } from '../../../test/fixtures';

const RUN_OPTIONS = { seed: 20270111, numRuns: 1000 };
const TODAY = '2027-01-11';

/** The CHECK constraints of the `tickets` table, by name. */
const CONSTRAINTS = {
  amounts_in_range: (ticket) =>
    [ticket.faceValueCents, ticket.listPriceCents, ticket.soldPriceCents, ticket.feesCents].every(
      (cents) =>
        cents === null || (Number.isInteger(cents) && cents >= 0 && cents <= MAX_AMOUNT_CENTS),
    ),
  sold_price_matches_status: ({ status, soldPriceCents }) =>
    (status === 'sold') === (soldPriceCents !== null),
  list_price_matches_status: ({ status, listPriceCents }) =>
    status === 'sold' || (status === 'listed') === (listPriceCents !== null),
  sale_details_require_sold: ({ status, feesCents, saleDate, isPayoutReceived }) =>
    status === 'sold' || (feesCents === 0 && saleDate === null && !isPayoutReceived),
  attendance_planned_requires_held: ({ status, isAttendancePlanned }) =>
    !isAttendancePlanned || status === 'held',
  attended_requires_held_or_given: ({ status, attended }) =>
    !attended || status === 'held' || status === 'given',
};

function listViolations(ticket) {
  return Object.keys(CONSTRAINTS).filter((name) => !CONSTRAINTS[name](ticket));
}

function sellSeats(event, overrides) {
  const seats = event.tickets.map(({ seat }) => seat);
  return parseSaleDraft(event, createSaleDraft([], event, { seats, ...overrides }, TODAY));
}

const cents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
const amountText = fc.oneof(
  { weight: 3, arbitrary: cents.map(formatAmountInput) },
  { weight: 3, arbitrary: fc.constantFrom('', ' ', '$', '0') },
  { weight: 1, arbitrary: fc.constantFrom('-5', '1.234', 'abc', '100001') },
);
const status = fc.constantFrom('held', 'listed', 'sold', 'given', 'unused');

const draftEdit = fc.oneof(
  status.map((value) => (draft) => setDraftStatus(draft, value)),
  amountText.map((text) => (draft) => setDraftListPrice(draft, text)),
  amountText.map((text) => (draft) => setDraftSoldPrice(draft, text)),
  fc.boolean().map((isOn) => (draft) => setDraftAttended(draft, isOn)),
  fc
    .oneof(
      fc.record({ faceValueText: amountText }),
      fc.record({ typedFeesText: amountText }),
      fc.record({ platform: fc.constant('StubHub'), feeRatePermille: fc.nat(1500) }),
      fc.record({ isPayoutReceived: fc.boolean() }),
      fc.record({ isAttendancePlanned: fc.boolean() }),
      fc.record({ buyerNote: fc.string() }),
    )
    .map((changes) => (draft) => ({ ...draft, ...changes })),
);

const editorSave = fc.array(draftEdit, { maxLength: 8 }).map((edits) => (ticket) => {
  const draft = edits.reduce(
    (current, edit) => edit(current),
    createTicketDraft([], ticket, TODAY),
  );
  return findInvalidField(validateTicketDraft(draft)) ? ticket : applyTicketDraft(ticket, draft);
});

const saleFormSave = fc
  .record({ typedPriceText: amountText, typedFeesText: amountText, isPayoutReceived: fc.boolean() })
  .map((overrides) => (ticket) => {
    const { errors, changeSet } = sellSeats({ ...buildEvent(), tickets: [ticket] }, overrides);
    return findInvalidField(errors) ? ticket : changeSet.tickets[0].after;
  });

const bulkSave = fc
  .constantFrom(
    MARK_ATTENDED,
    MARK_UNUSED,
    MARK_PAYOUT_RECEIVED,
    PLAN_ATTENDANCE,
    CANCEL_PLANNED_ATTENDANCE,
    UNLIST,
    UNLIST_AND_PLAN_ATTENDANCE,
  )
  .map((action) => (ticket) => applyBulkAction([ticket], action).changes[0]?.after ?? ticket);

const save = fc.oneof(
  { weight: 4, arbitrary: editorSave },
  saleFormSave,
  bulkSave,
  cents.map((listPriceCents) => (ticket) => markListed(ticket, listPriceCents, null)),
  fc.constant(markGiven),
);

const editedTicket = fc
  .array(save, { maxLength: 8 })
  .map((saves) => saves.reduce((ticket, applySave) => applySave(ticket), buildTicket()));

it('satisfies the constraints after any sequence of saves', () => {
  fc.assert(
    fc.property(editedTicket, (ticket) => {
      expect(listViolations(ticket)).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('satisfies the constraints when a save is rebased onto a concurrent one', () => {
  fc.assert(
    fc.property(editedTicket, save, save, (before, applyLocalSave, applyRemoteSave) => {
      const change = { before, after: applyLocalSave(before) };
      expect(listViolations(rebaseTicketChange(change, applyRemoteSave(before)).after)).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('finds no changes in an unedited draft', () => {
  fc.assert(
    fc.property(editedTicket, (ticket) => {
      expect(hasDraftChanges(ticket, createTicketDraft([], ticket, TODAY))).toBe(false);
    }),
    RUN_OPTIONS,
  );
});

it('splits a total price and fee into parts that sum exactly', () => {
  fc.assert(
    fc.property(cents, cents, fc.integer({ min: 1, max: 20 }), (price, fees, seatCount) => {
      const { changeSet } = sellSeats(buildEvent({ tickets: Array(seatCount).fill({}) }), {
        typedPriceText: formatAmountInput(price),
        typedFeesText: formatAmountInput(fees),
      });
      const sumField = (field) =>
        changeSet.tickets.reduce((sum, { after }) => sum + after[field], 0);
      expect([sumField('soldPriceCents'), sumField('feesCents')]).toEqual([price, fees]);
    }),
    RUN_OPTIONS,
  );
});
