import { listPendingActionGroups } from './pending-actions';
import { buildSale, buildSeasonData } from '../../../test/fixtures';

const NOW = new Date(2027, 0, 10, 12);
const PAST_EVENT = { startsAt: '2027-01-02T03:00:00Z' };
const SETTLED_SALE = buildSale(100, { faceValueCents: 80, isPayoutReceived: true });

function listGroups(...events) {
  return listPendingActionGroups([buildSeasonData({ events })], NOW);
}

it.each([
  ['a past event with held tickets', PAST_EVENT, ['attendance']],
  [
    'a past event marked Going',
    { ...PAST_EVENT, tickets: [{ isAttendancePlanned: true }] },
    ['attendance'],
  ],
  ['an attended event', { ...PAST_EVENT, tickets: [{ attended: true }, { status: 'unused' }] }, []],
  ['an upcoming event', {}, []],
  ['a TBD event today', { startsAt: '2027-01-10T00:00:00Z', timeTbd: true }, []],
  ['a past cancelled event', { ...PAST_EVENT, cancelled: true }, []],
  ['a past postponed event', { ...PAST_EVENT, isPostponed: true }, []],
  ['a past event that was not purchased', { ...PAST_EVENT, purchaseType: 'notPurchased' }, []],
  ['a settled sale', { tickets: [SETTLED_SALE] }, []],
  ['an unpaid sale', { tickets: [{ ...SETTLED_SALE, isPayoutReceived: false }] }, ['payout']],
  [
    'a sale with no face value',
    { tickets: [{ ...SETTLED_SALE, faceValueCents: null }] },
    ['faceValue'],
  ],
  ['a cancelled sale', { cancelled: true, tickets: [SETTLED_SALE] }, ['disruptedSale']],
  ['a postponed sale', { isPostponed: true, tickets: [SETTLED_SALE] }, ['disruptedSale']],
  ['a separate event with no cost', { purchaseType: 'separate' }, ['purchaseCost']],
  ['a separate event that cost 0', { purchaseType: 'separate', purchaseCostCents: 0 }, []],
  [
    'a sale outside the package',
    { purchaseType: 'notPurchased', tickets: [SETTLED_SALE] },
    ['purchaseCost'],
  ],
])('lists the action kinds of %s', (_description, event, expectedKinds) => {
  expect(listGroups(event).map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('asks about attendance only for the tickets that have no outcome', () => {
  const [group] = listGroups({ ...PAST_EVENT, tickets: [SETTLED_SALE, {}] });

  expect(group.actions[0].tickets).toMatchObject([{ seat: '8' }]);
});

it('lists the latest event first', () => {
  const [group] = listGroups(PAST_EVENT, { startsAt: '2027-01-05T03:00:00Z', opponent: 'Later' });

  expect(group.actions[0].event.opponent).toBe('Later');
});
