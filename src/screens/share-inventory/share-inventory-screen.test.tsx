import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PRESETS } from '@/domain/inventory/presets';

import { ShareInventoryScreen } from './share-inventory-screen';
import { buildSale, buildSeasonData, buildShareLink } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { buildSyncResponse } from '../../../test/test-store';

const seasonData = buildSeasonData({
  events: [
    {
      startsAt: '2099-01-19T03:30:00Z',
      tickets: [buildSale(24500, { buyerNote: 'Slow to pay' }), {}],
    },
  ],
});
const seasonId = seasonData.season.id;
const link = buildShareLink({ seasonId });

function renderShareInventory(options = {}) {
  return renderScreen(ShareInventoryScreen, {
    params: { seasonId },
    seasons: [seasonData],
    ...options,
  });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('previews prices but no buyer note by default', async () => {
  await renderShareInventory();

  expect(screen.getByText('$245.00')).toBeOnTheScreen();
  expect(screen.queryByText('Slow to pay')).toBeNull();
});

it('shows a private column with a warning once it is turned on', async () => {
  await renderShareInventory();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Buyer note, private' }));

  expect(screen.getByText('Slow to pay')).toBeOnTheScreen();
  expect(screen.getByText('Anyone with this sheet can read: Buyer note.')).toBeOnTheScreen();
});

it('warns when a hidden amount can be calculated', async () => {
  await renderShareInventory();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Face value' }));

  expect(screen.getByText('Face value can be worked out')).toBeOnTheScreen();
});

it('exports the chosen preset as CSV while offline', async () => {
  const { adapters } = await renderShareInventory();

  fireEvent.press(screen.getByRole('radio', { name: 'For a friend' }));
  pressButton('Export CSV');

  await waitFor(() =>
    expect(adapters.fileExporter.shareCsv).toHaveBeenCalledWith({
      fileName: 'boston-celtics-2026-27.csv',
      content:
        '\uFEFFDate,Time,Opponent,Home/Away,Section,Row,Seat\r\n2099-01-18,7:30 PM,Denver Nuggets,Home,312,4,8\r\n',
    }),
  );
});

it('exports a PDF while offline', async () => {
  const { adapters } = await renderShareInventory();

  pressButton('Export PDF');

  await waitFor(() =>
    expect(adapters.fileExporter.sharePdf).toHaveBeenCalledWith({
      fileName: 'boston-celtics-2026-27.pdf',
      html: expect.stringContaining('$245.00'),
      isLandscape: true,
    }),
  );
});

it('says that links need a network', async () => {
  await renderShareInventory();

  expect(screen.getByText('Connect to create or change links')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
});

it('retries a failed link creation with the same id and the typed label', async () => {
  const bodies = [];
  await renderShareInventory({
    handleRequest: ({ url, body }) => {
      if (url !== '/links') return undefined;
      bodies.push(body);
      return bodies.length === 1 ? undefined : { data: link };
    },
  });
  pressButton('Create link');
  fireEvent.changeText(screen.getByLabelText('Label'), ' Family ');
  pressButton('Create link');
  await screen.findByText(/Can’t reach Homestand/);

  pressButton('Create link');

  expect(await screen.findByText(link.url)).toBeOnTheScreen();
  expect(bodies[1]).toEqual({
    ...PRESETS.default,
    id: bodies[0].id,
    seasonId,
    timeZone: 'America/Los_Angeles',
    privateLabel: 'Family',
    publicMessage: null,
  });
});

it('copies a link', async () => {
  const { adapters } = await renderShareInventory({ links: [link] });

  pressButton('Copy Group chat');

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(adapters.linkSharer.copyUrl).toHaveBeenCalledWith(link.url);
});

it('revokes a link only after confirmation', async () => {
  let isRevoked = false;
  await renderShareInventory({
    links: [link],
    handleRequest: ({ method }) => {
      if (method === 'DELETE') isRevoked = true;
      if (!isRevoked) return undefined;
      return {
        data: buildSyncResponse({ cursor: 'cursor-2', links: [{ ...link, revoked: true }] }),
      };
    },
  });

  pressButton('Revoke Group chat');
  expect(isRevoked).toBe(false);
  pressButton('Revoke link');

  expect(await screen.findByText('No links yet')).toBeOnTheScreen();
});

it('explains that a deleted season is gone', async () => {
  await renderShareInventory({ seasons: [] });

  expect(screen.getByText('This season is gone')).toBeOnTheScreen();
});
