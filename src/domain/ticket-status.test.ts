import {
  getDisplayStatus,
  isTicketUnsold,
  markAttendancePlanned,
  markAttended,
  markGiven,
  markHeld,
  markListed,
  markSold,
} from './ticket-status';
import { buildSale, buildTicket } from '../../test/fixtures';

const LISTED = { status: 'listed', listPriceCents: 13000, platform: 'StubHub' };
const SALE = {
  soldPriceCents: 12000,
  feesCents: 1800,
  platform: 'StubHub',
  saleDate: '2027-01-08',
  isPayoutReceived: true,
};

it.each([
  [{}, 'held', true],
  [LISTED, 'listed', true],
  [{ isAttendancePlanned: true }, 'attendancePlanned', false],
  [{ attended: true }, 'attended', false],
  [{ status: 'given', attended: true }, 'given', false],
  [{ status: 'unused' }, 'unused', false],
  [buildSale(0), 'sold', false],
])('classifies %j as %s with unsold = %s', (overrides, displayStatus, isUnsold) => {
  const ticket = buildTicket(overrides);
  expect([getDisplayStatus(ticket), isTicketUnsold(ticket)]).toEqual([displayStatus, isUnsold]);
});

it('clears the sale but not the face value or note when a ticket returns to held', () => {
  const ticket = buildTicket({ faceValueCents: 8000, buyerNote: 'Aisle' });
  expect(markHeld(markSold(ticket, SALE))).toEqual(ticket);
});

it('retains the list price of a sold ticket', () => {
  expect(markSold(buildTicket(LISTED), SALE).listPriceCents).toBe(13000);
});

it('clears attended when a ticket is sold', () => {
  expect(markSold(buildTicket({ attended: true }), SALE).attended).toBe(false);
});

it('clears planned attendance when a ticket is listed', () => {
  const ticket = markAttendancePlanned(buildTicket());
  expect(markListed(ticket, 9000, null).isAttendancePlanned).toBe(false);
});

it('unlists a ticket that is attended', () => {
  expect(markAttended(buildTicket(LISTED))).toMatchObject({
    status: 'held',
    listPriceCents: null,
    attended: true,
  });
});

it('leaves a given ticket given when it is attended', () => {
  expect(markAttended(markGiven(buildTicket()))).toMatchObject({ status: 'given', attended: true });
});
