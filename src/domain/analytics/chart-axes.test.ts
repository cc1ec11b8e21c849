import * as fc from 'fast-check';

import { buildAmountAxis, buildDateAxis } from './chart-axes';

function listLabels({ ticks }) {
  return ticks.map(({ label }) => label);
}

describe('buildAmountAxis', () => {
  it.each([
    [[0], ['$0', '$1']],
    [[342_000], ['$0', '$1k', '$2k', '$3k']],
    [[180_000], ['$0', '$500', '$1k', '$1.5k', '$2k']],
    [
      [-4000, 25_500],
      ['$0', '$100', '$200', '$300'],
    ],
    [[-16_000], ['−$150', '−$100', '−$50', '$0']],
    [[10_000_000], ['$0', '$50k', '$100k']],
    [[-150_000_000], ['−$1.5M', '−$1M', '−$500k', '$0']],
  ])('labels %j as %j', (valuesCents, expected) => {
    expect(listLabels(buildAmountAxis(valuesCents))).toEqual(expected);
  });

  it('covers every value with 2 to 6 ticks, one of them zero', () => {
    fc.assert(
      fc.property(fc.array(fc.integer()), (valuesCents) => {
        const { min, max, ticks } = buildAmountAxis(valuesCents);
        expect(valuesCents.filter((cents) => cents < min || cents > max)).toEqual([]);
        expect([2, 3, 4, 5, 6]).toContain(ticks.length);
        expect(listLabels({ ticks })).toContain('$0');
      }),
    );
  });
});

it.each([
  ['2027-01-17', '2027-01-18', ['Jan 17', 'Jan 18']],
  ['2026-10-20', '2027-04-12', ['Nov', 'Dec', 'Jan', 'Feb', 'Mar', 'Apr']],
  ['2026-03-20', '2027-09-30', ['Apr ’26', 'Oct ’26', 'Apr ’27']],
  ['2018-03-20', '2027-09-30', ['2019', '2021', '2023', '2025', '2027']],
])('labels the dates from %s to %s as %j', (start, end, expected) => {
  const axis = buildDateAxis(Date.parse(`${start}T00:00`), Date.parse(`${end}T00:00`));
  expect(listLabels(axis)).toEqual(expected);
});
