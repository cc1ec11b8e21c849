import { mapToChanges } from '@/domain/change-set';
import { markHeld } from '@/domain/ticket-status';

import { buildSale, buildSeasonData } from '../../test/fixtures';
import { buildSaleChanges, buildTicketChanges, startSyncHarness } from '../../test/sync-harness';

const NEW_EVENT = {
  startsAt: '2026-12-01T00:00:00.000Z',
  timeTbd: false,
  opponent: 'Miami Heat',
  opponentTeamId: null,
  isHome: true,
  venue: null,
  gameType: 'post',
  purchaseType: 'separate',
  purchaseCostCents: 30000,
};

describe('saveChanges', () => {
  it('shows an offline edit after a relaunch', async () => {
    const harness = await startSyncHarness();
    await harness.save(buildSaleChanges([harness.getTicket()], 12000));

    await harness.relaunch();

    expect(harness.getTicket()).toMatchObject({ status: 'sold', soldPriceCents: 12000 });
  });

  it('rejects and shows nothing when the mutation cannot be persisted', async () => {
    const harness = await startSyncHarness();
    harness.adapters.keyValueStorage.beforeWrite = () => {
      throw new Error('disk full');
    };

    await expect(harness.save(buildSaleChanges([harness.getTicket()], 12000))).rejects.toThrow(
      'disk full',
    );

    expect(harness.getTicket().status).toBe('held');
  });

  it('sends only the field groups that changed', async () => {
    const harness = await startSyncHarness();
    await harness.save(buildTicketChanges([harness.getTicket()], { faceValueCents: 8000 }));

    await harness.sync();

    expect(harness.getSentTicketEdits()).toEqual([
      {
        id: harness.getTicket().id,
        faceValue: { faceValueCents: 8000, updatedAt: expect.any(String) },
      },
    ]);
  });

  it('queues nothing when no value changed', async () => {
    const harness = await startSyncHarness();

    await harness.save(buildTicketChanges([harness.getTicket()], {}));

    expect(harness.getState().pendingMutationCount).toBe(0);
  });

  it('expects the status that the form showed, not one that arrived since', async () => {
    const harness = await startSyncHarness();
    const ticketInForm = harness.getTicket();
    await harness.pull({ tickets: [{ ...ticketInForm, ...buildSale(9000) }] });

    await harness.save(buildTicketChanges([ticketInForm], { status: 'unused' }));
    await harness.sync();

    expect(harness.getSentTicketEdits()[0].statusDetails.expectedStatus).toBe('held');
  });

  it('replaces only the objects on the path to the edited ticket', async () => {
    const harness = await startSyncHarness();
    const previousData = harness.getState().data;
    const [{ season, events }] = previousData.seasons;

    await harness.save(buildSaleChanges([harness.getTicket()], 12000));

    expect(harness.getState().data.teamsById).toBe(previousData.teamsById);
    expect(harness.getState().data.links).toBe(previousData.links);
    expect(harness.getSeasonData().season).toBe(season);
    expect(harness.getEvent(1)).toBe(events[1]);
    expect(harness.getTicket(1)).toBe(events[0].tickets[1]);
  });

  it('keeps the data reference when the server echoes an edit', async () => {
    const harness = await startSyncHarness();
    await harness.save(buildSaleChanges([harness.getTicket()], 12000));
    const { data } = harness.getState();

    await harness.pull({ tickets: [{ ...harness.getTicket() }], profile: { ...harness.profile } });

    expect(harness.getState().data).toBe(data);
  });

  it('stores a bulk edit with maximum-length notes as one change, in entries under 2 MB', async () => {
    const seats = Array.from({ length: 20 }, (_, index) => String(7 + index));
    const events = Array.from({ length: 162 }, () => ({ tickets: seats.map(() => ({})) }));
    const harness = await startSyncHarness({
      seasonData: buildSeasonData({ season: { seats }, events }),
    });
    const tickets = harness.getSeasonData().events.flatMap((event) => event.tickets);

    await harness.save(
      buildTicketChanges(tickets, { faceValueCents: 8000, buyerNote: '券'.repeat(2000) }),
    );

    const byteCounts = [...harness.adapters.keyValueStorage.entries.values()].map((json) =>
      Buffer.byteLength(json),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
    expect(harness.getState().pendingMutationCount).toBe(1);
  });
});

describe('timestamps', () => {
  it('corrects the device clock by serverTime, also after a relaunch', async () => {
    const harness = await startSyncHarness({ getTimeMs: () => Date.parse('2020-01-01T00:00:00Z') });
    await harness.pull({ serverTime: '2027-01-11T12:00:00Z' });
    await harness.relaunch();

    await harness.save(buildTicketChanges([harness.getTicket()], { faceValueCents: 8000 }));

    expect(harness.getTicket().faceValueUpdatedAt).toBe('2027-01-11T12:00:00.000Z');
  });

  it('stamps an edit later than the known timestamp of its group', async () => {
    const harness = await startSyncHarness();
    await harness.pull({
      tickets: [{ ...harness.getTicket(), faceValueUpdatedAt: '2099-01-01T00:00:00Z' }],
    });

    await harness.save(buildTicketChanges([harness.getTicket()], { faceValueCents: 8000 }));

    expect(harness.getTicket().faceValueUpdatedAt).toBe('2099-01-01T00:00:00.001Z');
  });
});

describe('undo', () => {
  it('is sent as a newer edit that expects the saved status', async () => {
    const harness = await startSyncHarness();
    const undoChanges = await harness.save(buildSaleChanges([harness.getTicket()], 12000));

    await undoChanges();
    await harness.sync();

    const [sale, undo] = harness.getSentTicketEdits().map((edit) => edit.statusDetails);
    expect(undo).toMatchObject({ expectedStatus: 'sold', status: 'held', soldPriceCents: null });
    expect(Date.parse(undo.updatedAt)).toBeGreaterThan(Date.parse(sale.updatedAt));
  });

  it('skips a field group that has changed since', async () => {
    const harness = await startSyncHarness();
    const undoChanges = await harness.save(
      buildTicketChanges([harness.getTicket()], { faceValueCents: 8000, buyerNote: 'Aisle' }),
    );
    await harness.save(buildTicketChanges([harness.getTicket()], { faceValueCents: 9000 }));

    await undoChanges();

    expect(harness.getTicket()).toMatchObject({ faceValueCents: 9000, buyerNote: null });
  });

  it('restores a cleared sale with its payout', async () => {
    const sale = buildSale(12000, { isPayoutReceived: true });
    const harness = await startSyncHarness({
      seasonData: buildSeasonData({ events: [{ tickets: [sale] }] }),
    });
    const undoChanges = await harness.save({
      tickets: mapToChanges([harness.getTicket()], markHeld),
    });

    await undoChanges();

    expect(harness.getTicket()).toMatchObject(sale);
  });

  it('restores a start time that the server has echoed without milliseconds', async () => {
    const harness = await startSyncHarness();
    const { tickets: _tickets, ...event } = harness.getEvent();
    const undoChanges = await harness.save({
      events: [{ before: event, after: { ...event, startsAt: '2027-01-01T00:00:00.000Z' } }],
    });
    await harness.pull({ events: [{ ...event, startsAt: '2027-01-01T00:00:00Z' }] });

    await undoChanges();

    expect(harness.getEvent().startsAt).toBe(event.startsAt);
  });
});

describe('creating and deleting', () => {
  it('orders a new event by start and gives it a ticket per seat at the season’s face value', async () => {
    const seasonData = buildSeasonData({ season: { faceValueCents: 5000 } });
    const harness = await startSyncHarness({ seasonData });

    const id = await harness.store.actions.createEvent({
      ...NEW_EVENT,
      seasonId: seasonData.season.id,
    });

    expect(harness.getEvent()).toMatchObject({
      ...NEW_EVENT,
      id,
      manual: true,
      tickets: [
        { seat: '7', faceValueCents: 5000 },
        { seat: '8', faceValueCents: 5000 },
      ],
    });
  });

  it('puts a re-created ticket in seat order', async () => {
    const harness = await startSyncHarness();
    await harness.store.actions.deleteTicket(harness.getTicket());

    await harness.store.actions.createTicket(harness.getEvent().id, '7');

    expect(harness.getEvent().tickets.map(({ seat }) => seat)).toEqual(['7', '8']);
  });

  it('deletes an event with the ids of the sales that the user saw', async () => {
    const harness = await startSyncHarness({
      seasonData: buildSeasonData({ events: [{ tickets: [{}, buildSale(100)] }] }),
    });
    const event = harness.getEvent();

    await harness.store.actions.deleteEvent(event);
    await harness.sync();

    expect(harness.requests[0]).toMatchObject({
      method: 'DELETE',
      url: `/events/${event.id}`,
      body: { expectedSoldTicketIds: [event.tickets[1].id] },
    });
  });
});
