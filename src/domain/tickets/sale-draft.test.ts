import { previewChanges } from './change-preview';
import { createReimbursementPreset, createSaleDraft, parseSaleDraft } from './sale-draft';
import { buildSeasonData } from '../../../test/fixtures';

function parseSale(eventOverrides, preset) {
  const seasonData = buildSeasonData({ events: [eventOverrides] });
  const [event] = seasonData.events;
  const draft = createSaleDraft([], event, { seats: ['7', '8'], ...preset }, '2027-01-11');
  return { seasonData, ...parseSaleDraft(event, draft) };
}

const listSoldPrices = ({ changeSet }) =>
  changeSet.tickets.map(({ after }) => after.soldPriceCents);
const buildListing = (listPriceCents) => ({ status: 'listed', listPriceCents });

it('gives the remainder cent of a total to the first seat', () => {
  expect(listSoldPrices(parseSale({}, { typedPriceText: '59.17' }))).toEqual([2959, 2958]);
});

it('gives a per-seat price to every seat', () => {
  const sale = parseSale({}, { typedPriceText: '59.17', basis: 'perSeat' });
  expect(listSoldPrices(sale)).toEqual([5917, 5917]);
});

it('suggests the total of the list prices', () => {
  expect(parseSale({ tickets: [buildListing(13000), buildListing(13000)] }).priceText).toBe('260');
});

it('suggests no price when an even split would not match the list prices', () => {
  expect(parseSale({ tickets: [buildListing(13000), buildListing(9000)] }).priceText).toBe('');
});

it('counts the purchase cost in the profit of an event outside the package', () => {
  const { seasonData, changeSet } = parseSale(
    { purchaseType: 'notPurchased' },
    { typedPriceText: '260', typedFeesText: '39', purchaseCostText: '150' },
  );
  expect(previewChanges(seasonData, changeSet)).toMatchObject({
    profitCents: 7100,
    isCostEstimated: false,
  });
});

it('presets a reimbursement as a private sale at cost', () => {
  const seasonData = buildSeasonData({ season: { packageCostCents: 16001 } });
  expect(createReimbursementPreset(seasonData, seasonData.events[0].tickets, 'Sam')).toMatchObject({
    typedPriceText: '160.01',
    platform: 'Private',
    recipientName: 'Sam',
  });
});
