import { applyBulkAction, chooseAttendancePlanAction, MARK_ATTENDED } from './bulk-actions';
import { buildEvent, buildSale } from '../../../test/fixtures';

const LISTED = { status: 'listed', listPriceCents: 9000 };
const PLANNED = { isAttendancePlanned: true };

it('names the seats that it changed and those that it skipped', () => {
  const { tickets } = buildEvent({ tickets: [{}, LISTED, buildSale(100), { status: 'unused' }] });
  expect(applyBulkAction(tickets, MARK_ATTENDED).message).toBe(
    'Seats 7–8 marked attended. Seats 9–10 skipped (sold, unused).',
  );
});

it('reports that nothing changed when every seat is skipped', () => {
  const { tickets } = buildEvent({ tickets: [buildSale(100)] });
  expect(applyBulkAction(tickets, MARK_ATTENDED)).toEqual({
    changes: [],
    message: 'Nothing changed. Seat 7 skipped (sold).',
  });
});

it.each([
  [[{}, LISTED], 'Seat 7 marked Going. Seat 8 skipped (listed).'],
  [[PLANNED, PLANNED], 'Seats 7–8 no longer marked Going.'],
  [[LISTED, LISTED], 'Seats 7–8 unlisted and marked Going.'],
])('chooses what Going does for %j', (overrides, message) => {
  const { tickets } = buildEvent({ tickets: overrides });
  expect(applyBulkAction(tickets, chooseAttendancePlanAction(tickets)).message).toBe(message);
});
