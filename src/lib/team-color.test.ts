import { getContrastWithWhite, getTeamBackgroundColor } from './team-color';
import { lightColors } from './theme';

it('returns a dark team color unchanged', () => {
  expect(getTeamBackgroundColor({ color: '0c2340' })).toBe('#0c2340');
});

it.each(['ffffff', 'fdb927'])('darkens %s to a contrast ratio of 4.5', (color) => {
  expect(getContrastWithWhite(getTeamBackgroundColor({ color }))).toBeGreaterThanOrEqual(4.5);
});

it('returns the light primary color for a team without a color', () => {
  expect(getTeamBackgroundColor({ color: null })).toBe(lightColors.primary);
});
