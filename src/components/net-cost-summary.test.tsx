import { render, screen } from '@testing-library/react-native';

import { NetCostSummary } from './net-cost-summary';

const TOTALS = { packageCostCents: 400000, separateCostCents: 0, netCostCents: 386500 };

it.each([
  [{}, true, '$3,865.00'],
  [{}, false, '$4,000.00'],
  [{ netCostCents: -41200 }, true, '$412.00 ahead'],
  [{ separateCostCents: 24000 }, true, 'Includes $240.00 bought separately'],
  [{ separateCostCents: 24000 }, false, 'Plus $240.00 bought separately'],
])('with %j and isOn %s shows "%s"', (totals, isOn, expectedText) => {
  render(<NetCostSummary totals={{ ...TOTALS, ...totals }} isOn={isOn} onChange={jest.fn()} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
