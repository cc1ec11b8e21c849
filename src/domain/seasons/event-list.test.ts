import { buildMonthListItems, filterEvents, splitEventsByPeriod } from './event-list';
import { buildEvent, buildSale } from '../../../test/fixtures';

const listIds = (events) => events.map(({ id }) => id);

describe('filterEvents', () => {
  const events = [
    buildEvent({ id: 'held' }),
    buildEvent({ id: 'listed', tickets: [{ status: 'listed', listPriceCents: 100 }] }),
    buildEvent({ id: 'sold', tickets: [buildSale(100)] }),
    buildEvent({ id: 'planned', tickets: [{ isAttendancePlanned: true }] }),
    buildEvent({ id: 'attendedGift', tickets: [{ status: 'given', attended: true }] }),
    buildEvent({ id: 'cancelled', cancelled: true }),
    buildEvent({ id: 'notPurchased', purchaseType: 'notPurchased' }),
  ];

  it.each([
    [[], listIds(events)],
    [['purchasedOnly'], listIds(events).slice(0, -1)],
    [['unsold'], ['held', 'listed']],
    [['listed'], ['listed']],
    [['attended'], ['attendedGift']],
    [['purchasedOnly', 'sold'], ['sold']],
    [
      ['listed', 'sold'],
      ['listed', 'sold'],
    ],
  ])('with %j returns %j', (filters, expectedIds) => {
    expect(listIds(filterEvents(events, filters))).toEqual(expectedIds);
  });
});

describe('splitEventsByPeriod', () => {
  const now = new Date(2027, 0, 18, 23, 0);

  it('lists past events from the latest', () => {
    const events = [
      buildEvent({ id: 'earlier', startsAt: '2027-01-01T20:00:00Z' }),
      buildEvent({ id: 'later', startsAt: '2027-01-02T20:00:00Z' }),
    ];

    expect(listIds(splitEventsByPeriod(events, now).past)).toEqual(['later', 'earlier']);
  });

  it('keeps a TBD event upcoming until its date ends', () => {
    const event = buildEvent({ startsAt: '2027-01-18T00:00:00Z', timeTbd: true });

    expect(splitEventsByPeriod([event], now)).toEqual({ upcoming: [event], past: [] });
  });
});

it('groups events by their local month', () => {
  const events = ['2027-01-05T03:00:00Z', '2027-02-01T03:00:00Z', '2027-02-01T20:00:00Z'].map(
    (startsAt) => buildEvent({ startsAt }),
  );

  expect(buildMonthListItems(events)).toMatchObject([
    { isFirstOfMonth: true, isLastOfMonth: false },
    { isFirstOfMonth: false, isLastOfMonth: true },
    { isFirstOfMonth: true, isLastOfMonth: true },
  ]);
});
