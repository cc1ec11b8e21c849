import {
  buildPackageChanges,
  formatPackageBalance,
  getFaceValueError,
  getPackageTotals,
  getPurchaseNote,
} from './package-draft';
import { buildEvent, buildSale } from '../../../test/fixtures';

const PRICED_TICKETS = [{ faceValueCents: 8000 }, { faceValueCents: 8000 }];

function buildChanges(eventOverrides, eventEdit) {
  const event = buildEvent(eventOverrides);
  return buildPackageChanges([event], { [event.id]: eventEdit });
}

describe('buildPackageChanges', () => {
  it.each([
    ['package', false, 'notPurchased'],
    ['notPurchased', true, 'package'],
    ['separate', true, 'package'],
  ])('turns a %s event with isInPackage %s into %s', (purchaseType, isInPackage, expectedType) => {
    const { events } = buildChanges({ purchaseType }, { isInPackage });

    expect(events).toMatchObject([{ after: { purchaseType: expectedType } }]);
  });

  it('leaves an unchecked separate event separate', () => {
    expect(buildChanges({ purchaseType: 'separate' }, { isInPackage: false }).events).toEqual([]);
  });

  it.each([
    ['1,200', 120000],
    ['', null],
  ])('saves the face value "%s" as %s on every seat', (faceValueText, expectedCents) => {
    const { tickets } = buildChanges({ tickets: PRICED_TICKETS }, { faceValueText });

    expect(tickets.map(({ after }) => after.faceValueCents)).toEqual([
      expectedCents,
      expectedCents,
    ]);
  });

  it('keeps face values that differ by seat unless one is typed', () => {
    const tickets = [{ faceValueCents: 8000 }, { faceValueCents: 9000 }];

    expect(buildChanges({ tickets }, { isInPackage: true }).tickets).toEqual([]);
  });

  it('ignores a face value typed for an event that was then unchecked', () => {
    expect(buildChanges({}, { isInPackage: false, faceValueText: '80' }).tickets).toEqual([]);
  });
});

it('reports an invalid face value', () => {
  expect(getFaceValueError(buildEvent(), { faceValueText: '-5' })).toBe(
    'An amount can’t be below $0.',
  );
});

it.each([
  [{ purchaseType: 'separate', purchaseCostCents: 24000 }, true, 'Clears the $240.00 you paid'],
  [{ tickets: [buildSale(100)] }, false, 'Counts as bought separately'],
  [{}, false, null],
])('for %j with isInPackage %s, the note is %s', (event, isInPackage, expectedNote) => {
  expect(getPurchaseNote(buildEvent(event), { isInPackage })).toBe(expectedNote);
});

it('totals typed and stored face values, without unsold cancelled tickets', () => {
  const events = [
    buildEvent({ id: 'typed' }),
    buildEvent({ tickets: PRICED_TICKETS }),
    buildEvent({ tickets: PRICED_TICKETS, cancelled: true }),
    buildEvent({ tickets: PRICED_TICKETS, purchaseType: 'notPurchased' }),
    buildEvent(),
  ];

  expect(getPackageTotals(events, { typed: { faceValueText: '120' } })).toEqual({
    eventCount: 4,
    ticketCount: 6,
    faceValueTotalCents: 40000,
    unpricedEventCount: 1,
  });
});

it.each([
  [0, 81, 'Without face values, a ticket costs $40.00.'],
  [600000, 2, '$480.00 under your package · 2 games to price'],
  [648000, 0, 'Matches your package'],
  [650000, 0, '$20.00 over your package'],
])(
  'formats %i cents with %i unpriced events',
  (faceValueTotalCents, unpricedEventCount, expectedText) => {
    const totals = { eventCount: 81, ticketCount: 162, faceValueTotalCents, unpricedEventCount };

    expect(formatPackageBalance(totals, 648000)).toBe(expectedText);
  },
);
