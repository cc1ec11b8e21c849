import { getControl, typeKeys } from './support/controls';
import { expect, test } from './support/fixtures';
import { importUpcomingSeason } from './support/upcoming-season';

const UPCOMING_ERROR = /This game hasn’t started yet/;

/** Polls the server until the distinct values of `fields`, over the matching tickets, are as expected. */
function pollTicketValues(api, fields, isMatch = () => true) {
  return expect.poll(async () => {
    const { tickets } = await api.pullSnapshot();
    const rows = tickets.filter(isMatch).map((ticket) => fields.map((field) => ticket[field]));
    return [...new Set(rows.map((row) => row.join(' ')))].sort();
  });
}

for (const packageScope of ['home', 'selected', 'all']) {
  for (const venue of ['home', 'away']) {
    async function openEvent({ account, openApp }) {
      const season = await importUpcomingSeason(account.api, { packageScope });
      const [event] = season[`${venue}Events`];
      return openApp(`/games/${event.id}`);
    }

    test(`acceptance check 4: face value prompt (scope ${packageScope}, ${venue} game)`, async ({
      account,
      openApp,
    }) => {
      const page = await openEvent({ account, openApp });
      await getControl(page, /^Seat 7, Held/).tap();

      await typeKeys(page, 'Sold price', '120');
      await getControl(page, 'Save').tap();
      await typeKeys(page, 'Face value per seat', '80');
      await getControl(page, 'Apply to all games in season').tap();

      await expect(getControl(page, /^Seat 7, Sold, \$120.00.*Profit \+\$40.00/)).toBeVisible();
      await pollTicketValues(account.api, ['faceValueCents']).toEqual(['8000']);
    });

    test(`acceptance check 6: attendance timing (scope ${packageScope}, ${venue} game)`, async ({
      account,
      openApp,
    }) => {
      const page = await openEvent({ account, openApp });

      await getControl(page, 'Mark all attended').tap();
      await expect(page.getByText(UPCOMING_ERROR)).toBeVisible();
      await page.reload();
      await getControl(page, /^Seat 7, Held/).tap();
      await getControl(page, /^Attended/, 'switch').tap();

      await expect(page.getByText(UPCOMING_ERROR)).toBeVisible();
      await expect(getControl(page, /^Attended/, 'switch')).not.toBeChecked();
    });
  }
}

/** Opens Season Home. Each test taps through `tapControl` only, and types into the focused field. */
async function openSeasonHome({ account, openApp }, seats) {
  const { seasonId, homeEvents } = await importUpcomingSeason(account.api, {
    seats,
    faceValueCents: 4000,
  });
  const earlierSale = { status: 'sold', soldPriceCents: 10_000, feesCents: 1500 };
  const lastEvent = homeEvents.at(-1);
  await account.api.saveTickets([{ ...lastEvent.tickets[0], ...earlierSale, platform: 'StubHub' }]);

  const page = await openApp(`/seasons/${seasonId}`);
  let tapCount = 0;
  return {
    getTapCount: () => tapCount,
    tapControl: async (name, role = 'button') => {
      tapCount += 1;
      await getControl(page, name, role).first().tap();
    },
    typeIntoFocusedField: async (fieldName, text) => {
      await expect(getControl(page, fieldName, 'textbox')).toBeFocused();
      await page.keyboard.type(text);
    },
    pollChangedTickets: (fields) =>
      pollTicketValues(account.api, fields, ({ eventId }) => eventId === homeEvents[0].id),
  };
}

const HOME_GAME_ROW = /^vs .*Home/;

for (const [seats, expectedValues] of [
  [
    ['7', '8'],
    ['2958 444 StubHub', '2959 444 StubHub'],
  ],
  [
    ['7', '8', '9', '10'],
    ['1479 222 StubHub', '1480 222 StubHub'],
  ],
]) {
  test(`selling ${seats.length} seats with platform and fee takes 4 taps`, async ({
    account,
    openApp,
  }) => {
    const phone = await openSeasonHome({ account, openApp }, seats);

    await phone.tapControl(HOME_GAME_ROW);
    await phone.tapControl('Mark all sold');
    await phone.typeIntoFocusedField('Sold for', '59.17');
    await phone.tapControl('StubHub', 'radio');
    await phone.tapControl('Save sale');

    await phone
      .pollChangedTickets(['soldPriceCents', 'feesCents', 'platform'])
      .toEqual(expectedValues);
    expect(phone.getTapCount()).toBeLessThanOrEqual(4);
  });
}

test('the first sale on a platform, with its fee, takes 4 taps', async ({ account, openApp }) => {
  const phone = await openSeasonHome({ account, openApp }, ['7', '8']);

  await phone.tapControl(HOME_GAME_ROW);
  await phone.tapControl('Mark all sold');
  await phone.typeIntoFocusedField('Sold for', '200');
  await phone.tapControl('SeatGeek', 'radio');
  await phone.typeIntoFocusedField('Fees', '20');
  await phone.tapControl('Save sale');

  await phone.pollChangedTickets(['feesCents', 'platform']).toEqual(['1000 SeatGeek']);
  expect(phone.getTapCount()).toBeLessThanOrEqual(4);
});

test('listing a pair takes 3 taps', async ({ account, openApp }) => {
  const phone = await openSeasonHome({ account, openApp }, ['7', '8']);

  await phone.tapControl(HOME_GAME_ROW);
  await phone.tapControl('List');
  await phone.typeIntoFocusedField('List price', '130');
  await phone.tapControl('Save listing');

  await phone.pollChangedTickets(['status', 'listPriceCents']).toEqual(['listed 13000']);
  expect(phone.getTapCount()).toBeLessThanOrEqual(3);
});

test('giving a pair takes 3 taps', async ({ account, openApp }) => {
  const phone = await openSeasonHome({ account, openApp }, ['7', '8']);

  await phone.tapControl(HOME_GAME_ROW);
  await phone.tapControl('Give');
  await phone.typeIntoFocusedField('Given to', 'Family');
  await phone.tapControl('Save gift');

  await phone.pollChangedTickets(['status', 'recipientName']).toEqual(['given Family']);
  expect(phone.getTapCount()).toBeLessThanOrEqual(3);
});

for (const [packageScope, expectedCost] of [
  ['home', '$40.00'],
  ['all', '$20.00'],
]) {
  test(`a $6,480 package costs ${expectedCost} a ticket in scope ${packageScope}`, async ({
    account,
    openApp,
  }) => {
    const { homeEvents } = await importUpcomingSeason(account.api, { packageScope });

    const page = await openApp(`/games/${homeEvents[0].id}`);

    await expect(getControl(page, `Seat 7, Held, Estimated cost ${expectedCost}`)).toBeVisible();
  });
}
