import { act, screen } from '@testing-library/react-native';

import { openFaceValueForm } from '@/components/ticket-forms/face-value-form';
import { openListingForm } from '@/components/ticket-forms/listing-form';

import { EventDetailScreen } from './event-detail-screen';
import { buildSale, buildSeasonData, FUTURE_START, PAST_START } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { listStoredEvents, listStoredValues } from '../../../test/test-store';
import { pressControl, typeText } from '../../../test/user-actions';

const PRICED = { faceValueCents: 8000 };
const LATER_START = '2999-02-01T00:00:00Z';

async function renderEvent(event = {}, otherEvents = []) {
  const seasonData = buildSeasonData({
    events: [{ startsAt: FUTURE_START, tickets: [PRICED, PRICED], ...event }, ...otherEvents],
  });
  const eventIds = seasonData.events.map(({ id }) => id);
  const options = { params: { eventId: eventIds[0] }, seasons: [seasonData] };
  return { eventIds, ...(await renderScreen(EventDetailScreen, options)) };
}

describe('the card', () => {
  it.each([
    [{ cancelled: true }, 'Cancelled'],
    [{ isPostponed: true }, 'Postponed'],
    [{ gameType: 'post', sourceNote: 'If Necessary' }, 'Postseason · If Necessary'],
  ])('labels an event with %j', async (event, label) => {
    await renderEvent(event);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('labels a profit that is based on the allocated cost as estimated', async () => {
    await renderEvent({ tickets: [buildSale(250000), {}] });
    expect(screen.getByText('Estimated profit +$500.00')).toBeOnTheScreen();
  });

  it('adds a deleted seat back', async () => {
    const { store } = await renderEvent({ tickets: [{ seat: '8' }] });
    await pressControl('Add seat 7 back');
    expect(listStoredValues(store, 'seat')).toEqual(['7', '8']);
  });

  it('leads to the editor of a manual event', async () => {
    const { navigationRef, eventIds } = await renderEvent({ manual: true });
    await pressControl('Game options');
    await pressControl('Edit or delete game');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'EventEditor',
      params: { eventId: eventIds[0] },
    });
  });

  it('says so when the event is deleted', async () => {
    const { store } = await renderEvent({ manual: true });
    await act(() => store.actions.deleteEvent(listStoredEvents(store)[0]));
    expect(screen.getByText('This game is gone')).toBeOnTheScreen();
  });
});

describe('attendance', () => {
  it('marks all attended and names the skipped seat', async () => {
    const { store } = await renderEvent({ startsAt: PAST_START, tickets: [{}, buildSale(100)] });
    await pressControl('Mark all attended');
    expect(listStoredValues(store, 'attended')).toEqual([true, false]);
    expect(screen.getByText(/Seat 8 skipped \(sold\)/)).toBeOnTheScreen();
  });

  it('marks held seats as Going', async () => {
    const { store } = await renderEvent();
    await pressControl('Going', 'checkbox');
    expect(listStoredValues(store, 'isAttendancePlanned')).toEqual([true, true]);
  });
});

describe('the sale form', () => {
  it('sells only the selected seats', async () => {
    const { store } = await renderEvent();
    await pressControl('Sell');
    await pressControl('Seat 7', 'checkbox');
    await typeText('Sold for', '120');
    await pressControl('Save sale');
    expect(listStoredValues(store, 'soldPriceCents')).toEqual([null, 12000]);
  });

  it('suggests the fee rate of the last sale on the picked platform', async () => {
    const lastSale = buildSale(10000, { platform: 'StubHub', feesCents: 1500 });
    await renderEvent({}, [{ startsAt: LATER_START, tickets: [lastSale] }]);
    await pressControl('Mark all sold');
    await typeText('Sold for', '260');
    await pressControl('StubHub', 'radio');
    expect(screen.getByLabelText('Fees')).toHaveDisplayValue('39');
  });

  it('saves a typed name for another platform', async () => {
    const { store } = await renderEvent();
    await pressControl('Mark all sold');
    await typeText('Sold for', '260');
    await pressControl('Other', 'radio');
    await typeText('Platform name', 'Private group');
    await pressControl('Save sale');
    expect(listStoredValues(store, 'platform')).toEqual(['Private group', 'Private group']);
  });

  it('stops prompting for a face value after one "Not now"', async () => {
    const { store } = await renderEvent({ tickets: [{}, {}] });
    await pressControl('Sell');
    await pressControl('Seat 8', 'checkbox');
    await typeText('Sold for', '120');
    await pressControl('Save sale');
    await pressControl('Not now');
    await pressControl('Sell');
    await typeText('Sold for', '90');
    await pressControl('Save sale');
    expect(listStoredValues(store, 'soldPriceCents')).toEqual([12000, 9000]);
  });

  it('explains that every seat is already sold', async () => {
    await renderEvent({ tickets: [buildSale(100), buildSale(100)] });
    await pressControl('Mark all sold');
    expect(screen.getByText(/Seats 7–8 skipped \(sold\)/)).toBeOnTheScreen();
  });

  it('asks before discarding a typed price', async () => {
    await renderEvent();
    await pressControl('Sell');
    await typeText('Sold for', '120');
    await pressControl('Dismiss');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the gift form', () => {
  it('offers an earlier recipient', async () => {
    const earlierGift = { status: 'given', recipientName: 'Sam' };
    const { store } = await renderEvent({ tickets: [earlierGift, {}] });
    await pressControl('Give');
    await pressControl('Sam', 'radio');
    await pressControl('Save gift');
    expect(listStoredValues(store, 'recipientName')).toEqual(['Sam', 'Sam']);
  });

  it('records a reimbursement as a private sale at cost', async () => {
    const { store } = await renderEvent();
    await pressControl('Give');
    await typeText('Given to', 'Sam');
    await pressControl(/paying me back/);
    await pressControl('Save sale');
    expect(listStoredEvents(store)[0].tickets[1]).toMatchObject({
      soldPriceCents: 8000,
      platform: 'Private',
      recipientName: 'Sam',
    });
  });
});

describe('the purchase form', () => {
  it('makes an event separate through "I have tickets"', async () => {
    const { store } = await renderEvent({ purchaseType: 'notPurchased' });
    await pressControl('I have tickets');
    await typeText('What you paid', '150');
    await pressControl('Save');
    expect(listStoredEvents(store)[0]).toMatchObject({
      purchaseType: 'separate',
      purchaseCostCents: 15000,
    });
  });

  it('clears the cost when a separate purchase is withdrawn', async () => {
    const { store } = await renderEvent({ purchaseType: 'separate', purchaseCostCents: 15000 });
    await pressControl('Game options');
    await pressControl(/^How I got these tickets/);
    await pressControl('I don’t have tickets', 'radio');
    await pressControl('Save');
    expect(listStoredEvents(store)[0]).toMatchObject({
      purchaseType: 'notPurchased',
      purchaseCostCents: null,
    });
  });
});

describe('forms for several events', () => {
  const otherEvents = [{ startsAt: LATER_START, tickets: [{}, buildSale(100)] }];

  it('lists the unsold tickets and counts the skipped ones', async () => {
    const { store, eventIds } = await renderEvent({}, otherEvents);
    act(() => void openListingForm(eventIds));
    await typeText('List price per seat', '90');
    await pressControl('Save listing');
    expect(listStoredValues(store, 'listPriceCents')).toEqual([9000, 9000, 9000, null]);
    expect(screen.getByText('3 tickets listed. 1 ticket skipped (sold).')).toBeOnTheScreen();
  });

  it('does not list a cancelled event', async () => {
    const { store, eventIds } = await renderEvent({}, [{ startsAt: LATER_START, cancelled: true }]);
    act(() => void openListingForm(eventIds));
    await typeText('List price per seat', '90');
    await pressControl('Save listing');
    expect(listStoredValues(store, 'listPriceCents')).toEqual([9000, 9000, null, null]);
    expect(screen.getByText(/listed\. 1 cancelled game skipped\./)).toBeOnTheScreen();
  });

  it('sets one face value on every ticket', async () => {
    const { store, eventIds } = await renderEvent({}, otherEvents);
    act(() => void openFaceValueForm(eventIds));
    await typeText('Face value per seat', '45');
    await pressControl('Save face value');
    expect(listStoredValues(store, 'faceValueCents')).toEqual([4500, 4500, 4500, 4500]);
  });
});
