import { planReminders } from './plan-reminders';
import {
  listPendingReminders,
  listRecentReminders,
  replacePendingReminders,
} from './reminder-lists';
import { buildProfile, buildSale, buildSeasonData } from '../../../test/fixtures';

/** After the default event's unsold reminder, and before its game reminder. */
const NOW_MS = Date.parse('2027-01-17T12:00:00Z');

function buildAccount(event = {}) {
  const seasonData = buildSeasonData({ events: [event] });
  const data = { profile: buildProfile(), seasons: [seasonData], teamsById: {}, links: [] };
  return { data, event: seasonData.events[0] };
}

function buildStored(overrides) {
  return { eventId: 'event', ticketId: null, kind: 'game', ...overrides };
}

describe('listPendingReminders', () => {
  it('leaves out a reminder whose time has passed', () => {
    const { data } = buildAccount();
    expect(listPendingReminders(planReminders(data), [], NOW_MS)).toMatchObject([{ kind: 'game' }]);
  });

  it('does not repeat an unpriced reminder after the sale is edited', () => {
    const sale = buildSale(12000, { statusDetailsUpdatedAt: '2027-01-17T11:00:00Z' });
    const { data, event } = buildAccount({ tickets: [sale] });
    const fired = buildStored({
      kind: 'unpriced',
      ticketId: event.tickets[0].id,
      fireAt: '2027-01-16T18:00:00Z',
    });
    expect(listPendingReminders(planReminders(data), [fired], NOW_MS)).toMatchObject([
      { kind: 'game' },
    ]);
  });
});

describe('listRecentReminders', () => {
  it('lists a planned reminder whose time has passed', () => {
    expect(listRecentReminders(buildAccount().data, [], NOW_MS)).toMatchObject([
      { kind: 'unsold', ticketCount: 2 },
    ]);
  });

  it('lists a fired reminder that the plan no longer holds', () => {
    const { data, event } = buildAccount({ tickets: [{ status: 'given' }] });
    const fired = buildStored({
      eventId: event.id,
      kind: 'unsold',
      fireAt: '2027-01-16T03:30:00Z',
    });
    expect(listRecentReminders(data, [fired], NOW_MS)).toMatchObject([{ kind: 'unsold', event }]);
  });

  it('lists a reminder once, at the time at which it fired', () => {
    const { data, event } = buildAccount();
    const fired = buildStored({
      eventId: event.id,
      kind: 'unsold',
      fireAt: '2027-01-15T00:00:00Z',
    });
    expect(listRecentReminders(data, [fired], NOW_MS)).toMatchObject([
      { fireAtMs: Date.parse(fired.fireAt), ticketCount: 2 },
    ]);
  });

  it('leaves out the reminder of a deleted event', () => {
    const { data } = buildAccount({ cancelled: true });
    const fired = buildStored({ eventId: 'deleted', fireAt: '2027-01-15T00:00:00Z' });
    expect(listRecentReminders(data, [fired], NOW_MS)).toEqual([]);
  });

  it('leaves out reminders older than 30 days', () => {
    const { data } = buildAccount({ startsAt: '2026-12-18T03:30:00Z' });
    expect(listRecentReminders(data, [], NOW_MS)).toEqual([]);
  });
});

describe('replacePendingReminders', () => {
  const due = buildStored({ fireAt: '2027-01-10T00:00:00Z' });
  const pending = buildStored({ fireAt: '2027-01-20T00:00:00Z' });

  it('returns null when only the timestamp format differs', () => {
    const planned = { ...pending, fireAt: '2027-01-20T00:00:00.000Z' };
    expect(replacePendingReminders([due, pending], [planned], NOW_MS)).toBeNull();
  });

  it('keeps the due rows and replaces the others', () => {
    const moved = { ...pending, fireAt: '2027-01-21T00:00:00Z' };
    expect(replacePendingReminders([due, pending], [moved], NOW_MS)).toEqual([due, moved]);
  });
});
