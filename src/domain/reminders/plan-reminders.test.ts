import { planReminders } from './plan-reminders';
import { buildProfile, buildSale, buildSeasonData } from '../../../test/fixtures';

/** The default event starts on January 18 at 19:30 local time. */
const TBD_EVENT = { startsAt: '2027-01-18T00:00:00Z', timeTbd: true };
const PRICED_SALE = buildSale(12000, { faceValueCents: 8000 });

function buildUnpricedSale(recordedAt, overrides = {}) {
  return buildSale(12000, {
    statusDetailsUpdatedAt: new Date(recordedAt).toISOString(),
    ...overrides,
  });
}

function planSeasons(seasons, profile = {}) {
  return planReminders({ profile: buildProfile(profile), seasons, teamsById: {}, links: [] });
}

function planEvent(event, profile = {}) {
  return planSeasons([buildSeasonData({ events: [event] })], profile);
}

function listKinds(reminders) {
  return reminders.map(({ kind }) => kind);
}

function listFireTimes(reminders, expectedKind) {
  return reminders.filter(({ kind }) => kind === expectedKind).map((r) => new Date(r.fireAtMs));
}

describe('game reminder', () => {
  it('fires reminderHours before the start, once for all seats', () => {
    expect(listFireTimes(planEvent({}, { reminderHours: 3 }), 'game')).toEqual([
      new Date('2027-01-18T16:30'),
    ]);
  });

  it('is the only reminder of an event that is sold with face values', () => {
    expect(listKinds(planEvent({ tickets: [PRICED_SALE, PRICED_SALE] }))).toEqual(['game']);
  });

  it('is not planned for a TBD event', () => {
    expect(listKinds(planEvent(TBD_EVENT))).toEqual(['unsold']);
  });

  it.each([
    ['imported', { sourceGameId: '401' }],
    ['manual', { sourceGameId: null, manual: true }],
  ])('is planned once when two seasons hold the same %s game', (_, event) => {
    const seasons = [buildSeasonData({ events: [event] }), buildSeasonData({ events: [event] })];
    expect(listKinds(planSeasons(seasons))).toEqual(['unsold', 'unsold', 'game']);
  });

  it('is planned for each game of a doubleheader', () => {
    const events = [{ startsAt: '2027-01-18T21:00:00Z' }, {}];
    expect(listFireTimes(planSeasons([buildSeasonData({ events })]), 'game')).toHaveLength(2);
  });
});

describe('unsold reminder', () => {
  it('fires 72 hours before the start, across a daylight saving change too', () => {
    const reminders = planEvent({ startsAt: new Date('2027-03-15T19:00').toISOString() });
    expect(listFireTimes(reminders, 'unsold')).toEqual([new Date('2027-03-12T18:00')]);
  });

  it('fires at 10:00 three days before a TBD event', () => {
    expect(listFireTimes(planEvent(TBD_EVENT), 'unsold')).toEqual([new Date('2027-01-15T10:00')]);
  });

  it('counts the held and listed tickets that are not Going', () => {
    const tickets = [{}, { status: 'listed' }, { isAttendancePlanned: true }, { status: 'given' }];
    expect(planEvent({ tickets })[0]).toMatchObject({ kind: 'unsold', ticketCount: 2 });
  });
});

describe('unpriced reminder', () => {
  it.each([
    ['2027-01-08T09:59', '2027-01-08T10:00'],
    ['2027-01-08T10:00', '2027-01-09T10:00'],
    ['2027-01-08T23:30', '2027-01-09T10:00'],
  ])('for a sale recorded at %s fires at %s, whatever its sale date', (recordedAt, expected) => {
    const tickets = [buildUnpricedSale(recordedAt, { saleDate: '2026-11-01' })];
    expect(listFireTimes(planEvent({ tickets }), 'unpriced')).toEqual([new Date(expected)]);
  });

  it('follows the earliest sale of the event', () => {
    const tickets = [buildUnpricedSale('2027-01-10T12:00'), buildUnpricedSale('2027-01-08T12:00')];
    expect(listFireTimes(planEvent({ tickets }), 'unpriced')).toEqual([
      new Date('2027-01-09T10:00'),
    ]);
  });

  it('treats a face value of 0 as entered', () => {
    const tickets = [buildSale(12000, { faceValueCents: 0 })];
    expect(listKinds(planEvent({ tickets }))).toEqual(['game']);
  });

  it('is the only reminder of an event played before its season was added', () => {
    const tickets = [{}, buildUnpricedSale('2027-01-08T12:00')];
    expect(listKinds(planEvent({ startsAt: '2026-08-01T02:00:00Z', tickets }))).toEqual([
      'unpriced',
    ]);
  });
});

it('plans only the game reminder while action reminders are off', () => {
  const tickets = [{}, buildUnpricedSale('2027-01-08T12:00')];
  expect(listKinds(planEvent({ tickets }, { actionRemindersOn: false }))).toEqual(['game']);
});

it.each([{ cancelled: true }, { isPostponed: true }])(
  'plans nothing for an event with %j',
  (flag) => {
    expect(planEvent({ ...flag, tickets: [{}, buildUnpricedSale('2027-01-08T12:00')] })).toEqual(
      [],
    );
  },
);

it('plans nothing for an event that was not purchased', () => {
  expect(planEvent({ purchaseType: 'notPurchased' })).toEqual([]);
});

it('plans for an event that was not purchased once a ticket is Going', () => {
  const event = { purchaseType: 'notPurchased', tickets: [{ isAttendancePlanned: true }] };
  expect(listKinds(planEvent(event))).toEqual(['game']);
});

it('reuses the reminders of a season that did not change', () => {
  const data = { profile: buildProfile(), seasons: [buildSeasonData()], teamsById: {}, links: [] };
  expect(planReminders({ ...data })[0]).toBe(planReminders(data)[0]);
});
