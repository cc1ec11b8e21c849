import { act, screen } from '@testing-library/react-native';

import { MissingRecordScreen } from './missing-record-screen';
import { renderScreen } from '../../test/render-screen';

function MissingEventScreen() {
  return <MissingRecordScreen recordName="game" />;
}

it('reports a row that the synced account lacks as gone', async () => {
  await renderScreen(MissingEventScreen);
  expect(screen.getByText('This game is gone')).toBeOnTheScreen();
});

it('shows a skeleton until the first sync has finished', async () => {
  const { store } = await renderScreen(MissingEventScreen);
  act(() => store.state.setState({ dataStatus: 'loading' }));
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
