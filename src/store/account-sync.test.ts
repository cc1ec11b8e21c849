import { buildSale, buildSeasonData } from '../../test/fixtures';
import {
  buildBatchReply,
  buildSaleChanges,
  buildTicketChanges,
  startSyncHarness,
} from '../../test/sync-harness';
import { buildFullSyncResponse } from '../../test/test-store';

const ERROR_BODY = { code: 'failure', message: 'The reason.' };

function recordWrittenKeys(harness) {
  const keys = [];
  harness.adapters.keyValueStorage.beforeWrite = (key) =>
    keys.push(key.replace(`/v1/${harness.profile.id}`, ''));
  return keys;
}

/** Makes the server reject the `statusDetails` of each edit that sells for `soldPriceCents`. */
function rejectSale(harness, soldPriceCents) {
  harness.replies['PUT /tickets'] = ({ body }) =>
    buildBatchReply(body, (item) =>
      item.statusDetails?.soldPriceCents === soldPriceCents
        ? { result: 'superseded', rejectedGroups: ['statusDetails'] }
        : {},
    );
}

describe('cache', () => {
  it('writes only the edited event’s entry, then the cursor, then dequeues', async () => {
    const harness = await startSyncHarness();
    const writtenKeys = recordWrittenKeys(harness);

    await harness.save(buildSaleChanges([harness.getTicket()], 12000));
    await harness.pull({ tickets: [harness.getTicket()], profile: { ...harness.profile } });

    expect(writtenKeys).toEqual([
      'queue/mutation/0',
      `cache/event/${harness.getEvent().id}`,
      'cache/cursor',
      'queue/mutation/0',
    ]);
  });

  it('writes nothing for a pull without changes', async () => {
    const harness = await startSyncHarness({ getTimeMs: () => 0 });
    const writtenKeys = recordWrittenKeys(harness);

    await harness.pull({ cursor: 'cursor-1', serverTime: '1970-01-01T00:00:00Z' });

    expect(writtenKeys).toEqual([]);
  });

  it('restores every field of a ticket', async () => {
    const sale = buildSale(0, {
      feesCents: 1,
      faceValueCents: 0,
      platform: 'StubHub',
      buyerNote: '',
    });
    const seasonData = buildSeasonData({ events: [{ tickets: [sale, { attended: true }] }] });

    const harness = await startSyncHarness({ seasonData });

    expect(harness.getSeasonData()).toEqual(seasonData);
  });

  it('removes a season’s events with its tombstone', async () => {
    const harness = await startSyncHarness();

    await harness.pull({
      tombstones: [{ entityType: 'season', entityId: harness.getSeasonData().season.id }],
    });

    expect(harness.listKeys('cache/').filter((key) => /\/(event|season)\//.test(key))).toEqual([]);
  });

  it('is replaced by a full snapshot', async () => {
    const harness = await startSyncHarness();
    const seasons = [buildSeasonData()];

    await harness.pull(buildFullSyncResponse({ seasons, profile: harness.profile }));
    await harness.relaunch();

    expect(harness.getState().data.seasons).toEqual(seasons);
  });

  it('pulls without a cursor when an entry is corrupt', async () => {
    const harness = await startSyncHarness({ reportError: jest.fn() });
    const eventKey = harness.listKeys('cache/').find((key) => key.includes('/event/'));
    await harness.adapters.keyValueStorage.setItem(eventKey, '{"id":');

    await harness.relaunch();
    await harness.sync();

    expect(harness.requests[0].params).toEqual({ since: null });
  });
});

describe('queue', () => {
  it.each([
    ['a network error', undefined],
    ['status 408', { status: 408, data: ERROR_BODY }],
    ['status 429', { status: 429, data: ERROR_BODY }],
    ['status 503', { status: 503, data: ERROR_BODY }],
  ])('keeps a mutation after %s', async (_description, reply) => {
    const harness = await startSyncHarness();
    harness.replies['PUT /tickets'] = () => reply;
    await harness.save(buildSaleChanges([harness.getTicket()], 12000));

    await expect(harness.sync()).rejects.toThrow();

    expect(harness.getState()).toMatchObject({ pendingMutationCount: 1, rejectedEdits: [] });
  });

  it('keeps a sent mutation until a pull succeeds', async () => {
    const harness = await startSyncHarness();
    harness.replies['GET /sync'] = () => undefined;
    await harness.save(buildSaleChanges([harness.getTicket()], 12000));

    await expect(harness.sync()).rejects.toThrow();

    expect(harness.getTicket().status).toBe('sold');
  });

  it('sends more than ten stored mutations in order', async () => {
    const harness = await startSyncHarness();
    const amounts = Array.from({ length: 12 }, (_, index) => index);
    for (const faceValueCents of amounts)
      await harness.save(buildTicketChanges([harness.getTicket()], { faceValueCents }));

    await harness.relaunch();
    await harness.sync();

    expect(harness.getSentTicketEdits().map((edit) => edit.faceValue.faceValueCents)).toEqual(
      amounts,
    );
  });
});

describe('rejected edits', () => {
  it('keeps the rejected groups across a relaunch', async () => {
    const harness = await startSyncHarness();
    rejectSale(harness, 12000);
    await harness.save(
      buildTicketChanges([harness.getTicket()], { ...buildSale(12000), faceValueCents: 8000 }),
    );

    await harness.sync();
    await harness.relaunch();

    expect(harness.getState().rejectedEdits.map(({ operation }) => operation.groups)).toEqual([
      { statusDetails: expect.objectContaining({ soldPriceCents: 12000 }) },
    ]);
  });

  it('dismisses only the edits that were shown', async () => {
    const harness = await startSyncHarness();
    rejectSale(harness, 12000);
    await harness.save(buildSaleChanges([harness.getTicket(0)], 12000));
    await harness.sync();
    const shownEdits = harness.getState().rejectedEdits;
    await harness.save(buildSaleChanges([harness.getTicket(1)], 12000));
    await harness.sync();

    await harness.store.actions.dismissRejectedEdits(shownEdits);
    await harness.relaunch();

    expect(harness.getState().rejectedEdits).toMatchObject([
      { operation: { subject: { seat: '8' } } },
    ]);
  });

  it('restores an event whose deletion conflicts', async () => {
    const harness = await startSyncHarness();
    const event = harness.getEvent();
    harness.replies[`DELETE /events/${event.id}`] = () => ({ status: 409, data: ERROR_BODY });
    await harness.store.actions.deleteEvent(event);

    await harness.sync();

    expect(harness.getEvent()).toEqual(event);
    expect(harness.getState().rejectedEdits).toMatchObject([{ outcome: 'conflict' }]);
  });

  it('omits an edit that the user’s own later edit replaces', async () => {
    const harness = await startSyncHarness();
    rejectSale(harness, 12000);
    await harness.save(buildSaleChanges([harness.getTicket()], 12000));
    await harness.save(buildSaleChanges([harness.getTicket()], 13000));

    await harness.sync();

    expect(harness.getState().rejectedEdits).toEqual([]);
  });

  it('does not let the undo of a rejected sale expect the stored sale', async () => {
    const harness = await startSyncHarness();
    rejectSale(harness, 12000);
    const undoChanges = await harness.save(buildSaleChanges([harness.getTicket()], 12000));
    await undoChanges();

    await harness.sync();

    expect(harness.getSentTicketEdits()[1].statusDetails.expectedStatus).toBe('held');
  });

  it('does not let a deletion after a rejected sale expect the stored sale', async () => {
    const harness = await startSyncHarness();
    rejectSale(harness, 12000);
    await harness.save(buildSaleChanges([harness.getTicket()], 12000));
    await harness.store.actions.deleteEvent(harness.getEvent());

    await harness.sync();

    expect(harness.requests[1].body).toEqual({ expectedSoldTicketIds: [] });
  });
});
