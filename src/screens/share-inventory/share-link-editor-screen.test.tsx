import { act, fireEvent, screen } from '@testing-library/react-native';

import { ShareLinkEditorScreen } from './share-link-editor-screen';
import { buildSeasonData, buildShareLink } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';

const seasonData = buildSeasonData();

function renderEditor(linkOverrides, handleRequest) {
  const link = buildShareLink({ seasonId: seasonData.season.id, ...linkOverrides });
  return renderScreen(ShareLinkEditorScreen, {
    params: { linkId: link.id },
    seasons: [seasonData],
    links: [link],
    handleRequest,
  });
}

it('saves the edited message and columns', async () => {
  const handleRequest = jest.fn(({ method }) => (method === 'PUT' ? { data: {} } : undefined));
  await renderEditor({}, handleRequest);

  fireEvent.changeText(screen.getByLabelText('Message'), 'Call me');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Seat' }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  expect(await screen.findByText('Link updated. Its address is the same.')).toBeOnTheScreen();
  expect(handleRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      body: expect.objectContaining({ publicMessage: 'Call me', columns: ['date', 'opponent'] }),
    }),
  );
});

it('shows the chip of a private column that is on', async () => {
  await renderEditor({ columns: ['date', 'opponent', 'recipientName'] });

  expect(screen.getByRole('checkbox', { name: 'Buyer, private' })).toBeChecked();
});

it('asks before discarding an edit', async () => {
  await renderEditor({});

  fireEvent.changeText(screen.getByLabelText('Label'), 'Family');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('explains that a revoked link is gone', async () => {
  await renderEditor({ revoked: true });

  expect(screen.getByText('This link is gone')).toBeOnTheScreen();
});
