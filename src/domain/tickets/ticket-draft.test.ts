import { getFeesText } from './platform-fees';
import { applyTicketDraft, createTicketDraft, validateTicketDraft } from './ticket-draft';
import {
  getRelistPriceCents,
  setDraftAttended,
  setDraftListPrice,
  setDraftSoldPrice,
  setDraftStatus,
} from './ticket-draft-transitions';
import { buildSale, buildSeasonData, buildTicket } from '../../../test/fixtures';

const TODAY = '2027-01-11';
const heldTicket = buildTicket();
const listedTicket = buildTicket({ status: 'listed', listPriceCents: 13000, platform: 'StubHub' });
const soldTicket = buildTicket(
  buildSale(12000, { listPriceCents: 13000, feesCents: 1800, isPayoutReceived: true }),
);
const seasonsWithSale = [
  buildSeasonData({
    events: [{ tickets: [buildSale(10000, { feesCents: 1500, platform: 'StubHub' })] }],
  }),
];

const createDraft = (ticket, seasons = []) => createTicketDraft(seasons, ticket, TODAY);

it.each(['held', 'given', 'unused'])('lists a %s ticket when a list price is entered', (status) => {
  expect(setDraftListPrice(createDraft(buildTicket({ status })), '90').status).toBe('listed');
});

it('returns a listed ticket to held when its list price is cleared', () => {
  expect(setDraftListPrice(createDraft(listedTicket), '').status).toBe('held');
});

it('drops the platform of a cleared listing', () => {
  const draft = setDraftListPrice(createDraft(listedTicket), '');
  expect(applyTicketDraft(listedTicket, draft).platform).toBeNull();
});

it('leaves a sold ticket sold when its list price is cleared', () => {
  expect(setDraftListPrice(createDraft(soldTicket), '').status).toBe('sold');
});

it('records a sold price of 0 as a sale made today', () => {
  const draft = setDraftSoldPrice(createDraft(heldTicket), '0');
  expect(applyTicketDraft(heldTicket, draft)).toMatchObject({
    status: 'sold',
    soldPriceCents: 0,
    saleDate: TODAY,
  });
});

it('clears the fees, sale date and payout with the sold price', () => {
  const draft = setDraftSoldPrice(createDraft(soldTicket), '');
  expect(applyTicketDraft(soldTicket, draft)).toMatchObject({
    status: 'held',
    listPriceCents: null,
    feesCents: 0,
    saleDate: null,
    isPayoutReceived: false,
  });
});

it('offers the old list price after the sold price is cleared', () => {
  expect(getRelistPriceCents(setDraftSoldPrice(createDraft(soldTicket), ''))).toBe(13000);
});

it('retains the sale details when the sold price is erased and retyped', () => {
  const draft = setDraftSoldPrice(setDraftSoldPrice(createDraft(soldTicket), ''), '125');
  expect(applyTicketDraft(soldTicket, draft)).toEqual({ ...soldTicket, soldPriceCents: 12500 });
});

it.each([
  ['listed', 'listPrice', 'Enter the list price.'],
  ['sold', 'soldPrice', 'Enter the sold price.'],
])('requires a price when %s is chosen', (status, field, message) => {
  expect(validateTicketDraft(setDraftStatus(createDraft(heldTicket), status))[field]).toBe(message);
});

it('rejects fees without a sale instead of dropping them', () => {
  const draft = { ...createDraft(heldTicket), typedFeesText: '15' };
  expect(validateTicketDraft(draft).fees).toBe('Fees need a sold price.');
});

it('unlists a ticket that is marked attended', () => {
  const draft = setDraftAttended(createDraft(listedTicket), true);
  expect(applyTicketDraft(listedTicket, draft)).toMatchObject({ status: 'held', attended: true });
});

it('suggests the fee of the platform that a ticket is listed on', () => {
  expect(getFeesText(createDraft(listedTicket, seasonsWithSale), '200')).toBe('30');
});

it('suggests no fee for a sale that was recorded without one', () => {
  const ticket = buildTicket(buildSale(20000, { platform: 'StubHub' }));
  expect(getFeesText(createDraft(ticket, seasonsWithSale), '200')).toBe('');
});
