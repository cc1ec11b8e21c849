import { getAttendanceError } from './attendance';
import { buildEvent } from '../../../test/fixtures';

const START = new Date('2027-01-19T03:30:00Z');

it.each(['held', 'listed', 'given'])('allows a %s ticket from the start time', (status) => {
  expect(getAttendanceError(buildEvent(), status, START)).toBeNull();
});

it('names the start time before the event starts', () => {
  expect(getAttendanceError(buildEvent(), 'held', new Date(START.getTime() - 1))).toBe(
    'This game hasn’t started yet. You can mark it attended from Mon, Jan 18 · 7:30 PM.',
  );
});

it.each([
  [{}, 'sold', 'A sold ticket'],
  [{}, 'unused', 'An unused ticket'],
  [{ cancelled: true }, 'held', 'was cancelled'],
  [{ isPostponed: true }, 'held', 'was postponed'],
])('names the cause for event %j and a %s ticket', (overrides, status, cause) => {
  expect(getAttendanceError(buildEvent(overrides), status, START)).toContain(cause);
});
