import { screen } from '@testing-library/react-native';

import { PRESETS } from '@/domain/inventory/presets';

import { SheetPreviewScreen } from './sheet-preview-screen';
import { buildSeasonData } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';

jest.useFakeTimers();

it('totals all 3,240 tickets but renders only the first rows', async () => {
  const seats = Array.from({ length: 20 }, (_, index) => String(index + 1));
  const tickets = seats.map((seat) => ({ seat, faceValueCents: 1000 }));
  const seasonData = buildSeasonData({
    season: { seats },
    events: Array.from({ length: 162 }, () => ({ tickets })),
  });

  await renderScreen(SheetPreviewScreen, {
    params: { seasonId: seasonData.season.id, options: PRESETS.default },
    seasons: [seasonData],
  });

  expect(screen.getByLabelText('Total, Face value $32,400.00')).toBeOnTheScreen();
  expect(screen.getAllByText('$10.00').length).toBeLessThan(50);
});
