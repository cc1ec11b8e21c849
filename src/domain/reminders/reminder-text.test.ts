import { formatFireTime, formatReminderBody, formatReminderTitle } from './reminder-text';
import { buildSeasonData, buildTeam } from '../../../test/fixtures';

const TEAMS_BY_ID = { 'NBA-7': buildTeam({ id: 'NBA-7', shortName: 'Nuggets' }) };

/** The event starts on January 18 at 19:30 local time. */
function buildReminder({ fireAt = '2027-01-17T19:30', ...overrides }) {
  const seasonData = buildSeasonData({ events: [{ opponentTeamId: 'NBA-7' }] });
  const fireAtMs = new Date(fireAt).getTime();
  return { kind: 'game', fireAtMs, event: seasonData.events[0], seasonData, ...overrides };
}

it.each([
  [{ fireAt: '2027-01-18T16:30' }, 'Nuggets game today'],
  [{ fireAt: '2027-01-17T23:30' }, 'Nuggets game tomorrow'],
  [{ fireAt: '2027-01-11T19:30' }, 'Nuggets game in 7 days'],
  [{ fireAt: '2027-01-20T19:30' }, 'Nuggets game'],
  [{ kind: 'unsold', ticketCount: 1 }, '1 ticket unsold vs Nuggets'],
  [{ kind: 'unsold', ticketCount: 0 }, 'Tickets unsold vs Nuggets'],
  [{ kind: 'unpriced', ticketCount: 2 }, 'No face value vs Nuggets'],
])('titles %j as "%s"', (overrides, expected) => {
  expect(formatReminderTitle(buildReminder(overrides), TEAMS_BY_ID)).toBe(expected);
});

it('names the seats in an unsold notification, to tell two seasons apart', () => {
  expect(formatReminderBody(buildReminder({ kind: 'unsold' }))).toBe(
    'Celtics · Mon, Jan 18 · 7:30 PM · Sec 312, Row 4, Seats 7–8',
  );
});

it.each([
  ['2027-01-17T08:00', 'Today · 7:30 PM'],
  ['2027-01-16T23:59', 'Tomorrow · 7:30 PM'],
  ['2027-01-18T00:00', 'Yesterday · 7:30 PM'],
  ['2027-01-10T08:00', 'Sun, Jan 17 · 7:30 PM'],
])('formats the firing time, seen at %s, as "%s"', (now, expected) => {
  expect(formatFireTime(buildReminder({}), new Date(now))).toBe(expected);
});
