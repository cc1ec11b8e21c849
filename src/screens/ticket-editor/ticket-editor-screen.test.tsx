import { act, screen, userEvent } from '@testing-library/react-native';

import { TicketEditorScreen } from './ticket-editor-screen';
import { buildSale, buildSeasonData, FUTURE_START, PAST_START } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { listStoredEvents, listStoredValues } from '../../../test/test-store';
import { pressControl, typeText } from '../../../test/user-actions';

/** Opens the first ticket, which has a face value unless `ticket` overrides it. */
async function renderEditor({ ticket = {}, event = {}, otherEvents = [] } = {}) {
  const tickets = [{ faceValueCents: 8000, ...ticket }, {}];
  const seasonData = buildSeasonData({
    events: [{ startsAt: FUTURE_START, tickets, ...event }, ...otherEvents],
  });
  const { id: ticketId, eventId } = seasonData.events[0].tickets[0];
  const { store, navigationRef } = await renderScreen(TicketEditorScreen, {
    params: { eventId, ticketId },
    seasons: [seasonData],
  });
  const getTicket = () => listStoredEvents(store)[0].tickets[0];
  const editConcurrently = (fields) =>
    act(() =>
      store.actions.saveChanges({
        tickets: [{ before: getTicket(), after: { ...getTicket(), ...fields } }],
      }),
    );
  return { store, navigationRef, getTicket, editConcurrently };
}

describe('price fields', () => {
  it.each([
    ['120', 12000],
    ['12.5', 1250],
    ['12,50', 1250],
    ['6,560', 656000],
    ['$1,234.50', 123450],
    [' 59.17 ', 5917],
  ])('reads "%s", typed key by key, as %i cents', async (text, expectedCents) => {
    const { getTicket } = await renderEditor();
    await typeText('Sold price', text);
    await pressControl('Save');
    expect(getTicket().soldPriceCents).toBe(expectedCents);
  });

  it.each([
    ['-5', /below \$0/],
    ['1.234', /at most 2 decimals/],
    ['abc', /numbers only/],
    ['100001', /up to \$100,000/],
  ])('refuses "%s" with its cause and keeps the text', async (text, message) => {
    const { getTicket } = await renderEditor();
    await typeText('Sold price', text);
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Sold price')).toHaveDisplayValue(text);
    expect(getTicket().status).toBe('held');
  });

  it('shows the profit while typing', async () => {
    await renderEditor();
    await typeText('Sold price', '245');
    await typeText('Fees', '36.75');
    expect(screen.getByText('+$128.25')).toBeOnTheScreen();
  });

  it('relists a cleared sale at its old list price', async () => {
    const { getTicket } = await renderEditor({
      ticket: buildSale(12000, { listPriceCents: 13000 }),
    });
    await userEvent.clear(screen.getByLabelText('Sold price'));
    await pressControl('Relist');
    await pressControl('Save');
    expect(getTicket()).toMatchObject({ status: 'listed', listPriceCents: 13000 });
  });

  it('makes an event outside the package separate when its cost is entered', async () => {
    const { store } = await renderEditor({ event: { purchaseType: 'notPurchased' } });
    await typeText('What you paid', '150');
    await pressControl('Save');
    expect(listStoredEvents(store)[0]).toMatchObject({
      purchaseType: 'separate',
      purchaseCostCents: 15000,
    });
  });
});

describe('face value prompt', () => {
  const otherEvents = [
    { startsAt: '2999-02-01T00:00:00Z', tickets: [{ faceValueCents: 5000 }, {}] },
  ];

  async function openPrompt() {
    const editor = await renderEditor({ ticket: { faceValueCents: null }, otherEvents });
    await typeText('Sold price', '120');
    await pressControl('Save');
    await typeText('Face value per seat', '80');
    return editor;
  }

  it.each([
    ['Apply to all games in season', [8000, 8000, 8000, 8000]],
    ['Only games without a price', [8000, 8000, 5000, 8000]],
    ['This game only', [8000, 8000, 5000, null]],
    ['Not now', [null, null, 5000, null]],
  ])('saves the sale and the answer "%s"', async (answer, expectedFaceValues) => {
    const { store, getTicket } = await openPrompt();
    await pressControl(answer);
    expect(listStoredValues(store, 'faceValueCents')).toEqual(expectedFaceValues);
    expect(getTicket().soldPriceCents).toBe(12000);
  });

  it('says how many face values would be replaced', async () => {
    await openPrompt();
    expect(screen.getByText(/replaces the face value of 1 ticket\./)).toBeOnTheScreen();
  });

  it('undoes the sale and the face values together', async () => {
    const { store, getTicket } = await openPrompt();
    await pressControl('Apply to all games in season');
    await pressControl('Undo');
    expect(listStoredValues(store, 'faceValueCents')).toEqual([null, null, 5000, null]);
    expect(getTicket().status).toBe('held');
  });
});

describe('attendance', () => {
  it('stays off, with a message, before the event starts', async () => {
    await renderEditor();
    await pressControl(/^Attended/, 'switch');
    expect(screen.getByText(/hasn’t started yet/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Attended/ })).not.toBeChecked();
  });

  it('is cleared by a sale once the user confirms', async () => {
    const { getTicket } = await renderEditor({
      ticket: { attended: true },
      event: { startsAt: PAST_START },
    });
    await typeText('Sold price', '50');
    await pressControl('Save');
    await pressControl('Sell anyway');
    expect(getTicket()).toMatchObject({ status: 'sold', attended: false });
  });
});

describe('concurrent edits', () => {
  it('saves only the edited field', async () => {
    const { getTicket, editConcurrently } = await renderEditor();
    await typeText('Buyer note', 'Aisle');
    await editConcurrently(buildSale(12000, { recipientName: 'Sam' }));
    await pressControl('Save');
    expect(getTicket()).toMatchObject({ status: 'sold', recipientName: 'Sam', buyerNote: 'Aisle' });
  });

  it('shows a change that arrives before the first edit', async () => {
    const { editConcurrently } = await renderEditor();
    await editConcurrently(buildSale(12000));
    expect(screen.getByLabelText('Sold price')).toHaveDisplayValue('120');
  });

  it('says so when the ticket is deleted', async () => {
    const { store, getTicket } = await renderEditor();
    await act(() => store.actions.deleteTicket(getTicket()));
    expect(screen.getByText('This ticket is gone')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('opens the next seat with a new draft', async () => {
    await renderEditor();
    await typeText('List price', '90');
    await pressControl('Save, next seat');
    expect(screen.getByRole('heading', { name: /^Seat 8/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('List price')).toHaveDisplayValue('');
  });

  it('asks before discarding edits', async () => {
    await renderEditor();
    await typeText('List price', '90');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('List price')).toHaveDisplayValue('90');
  });

  it('deletes the ticket after a confirmation', async () => {
    const { store, navigationRef } = await renderEditor();
    await pressControl('Delete ticket');
    expect(listStoredValues(store, 'seat')).toEqual(['7', '8']);
    await pressControl('Delete ticket');
    expect(listStoredValues(store, 'seat')).toEqual(['8']);
    expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
  });
});
