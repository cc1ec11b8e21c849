import { getEventStart, hasEventStarted, isEventUpcoming } from './event-time';

const tbdEvent = { startsAt: '2027-01-22T00:00:00Z', timeTbd: true };

it('starts a TBD event at local midnight of its calendar date', () => {
  expect(getEventStart(tbdEvent)).toEqual(new Date(2027, 0, 22));
});

it('does not start a TBD event on the previous local evening', () => {
  expect(hasEventStarted(tbdEvent, new Date(2027, 0, 21, 23, 59))).toBe(false);
});

it.each([
  [new Date(2027, 0, 22, 23, 59), true],
  [new Date(2027, 0, 23), false],
])('at %s, reports a TBD event as upcoming: %s', (now, expected) => {
  expect(isEventUpcoming(tbdEvent, now)).toBe(expected);
});

it('stops reporting a timed event as upcoming at its start', () => {
  const startsAt = '2027-01-22T03:00:00Z';
  expect(isEventUpcoming({ startsAt, timeTbd: false }, new Date(startsAt))).toBe(false);
});
