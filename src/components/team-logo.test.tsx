import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { TeamLogo } from './team-logo';
import { buildTeam } from '../../test/fixtures';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const teamWithLogo = buildTeam({ logoUrl: 'https://example.com/logo.png' });

it('shows the abbreviation when the team has no logo', () => {
  render(<TeamLogo team={buildTeam()} />);
  expect(screen.getByText('BOS', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it('shows the abbreviation while the logo has not loaded', () => {
  render(<TeamLogo team={teamWithLogo} />);
  expect(screen.getByText('BOS', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it('removes the abbreviation once the logo has loaded', () => {
  render(<TeamLogo team={teamWithLogo} />);
  fireEvent(screen.UNSAFE_getByType(Image), 'load');
  expect(screen.queryByText('BOS', INCLUDE_HIDDEN)).toBeNull();
});

it('shows the initials of a team outside the catalog', () => {
  render(<TeamLogo team={undefined} fallbackName="Savannah Bananas" />);
  expect(screen.getByText('SB', INCLUDE_HIDDEN)).toBeOnTheScreen();
});
