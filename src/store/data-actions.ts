import {
  buildEdits,
  buildEventCreation,
  buildEventDeletion,
  buildSeasonDeletion,
  buildTicketCreation,
  buildTicketDeletion,
  type EditContext,
} from '@/lib/sync/build-operations';
import type { Operation } from '@/lib/sync/operations';
import type { Snapshot } from '@/lib/sync/snapshot';
import { invertChangeSet } from '@/lib/sync/undo';

import type { AccountSync } from './account-sync';
import type { DataActions } from './app-state';

export function createDataActions(
  getAccountSync: () => AccountSync,
  generateId: () => string,
): DataActions {
  async function enqueue(
    buildOperations: (context: EditContext) => Operation[],
  ): Promise<Snapshot> {
    const { replica, loop } = getAccountSync();
    const originalSnapshot = await replica.enqueue(buildOperations);
    loop.requestSync();
    return originalSnapshot;
  }

  return {
    async saveChanges(changeSet) {
      const originalSnapshot = await enqueue((context) => buildEdits(changeSet, context));
      return async () => {
        await enqueue((context) =>
          buildEdits(invertChangeSet(changeSet, originalSnapshot, context.snapshot), context),
        );
      };
    },
    async createEvent(newEvent) {
      const id = generateId();
      await enqueue((context) => [buildEventCreation({ ...newEvent, id }, context, generateId)]);
      return id;
    },
    async deleteEvent(event) {
      await enqueue(() => [buildEventDeletion(event)]);
    },
    async createTicket(eventId, seat) {
      await enqueue((context) => [
        buildTicketCreation({ id: generateId(), eventId, seat }, context),
      ]);
    },
    async deleteTicket(ticket) {
      await enqueue((context) => [buildTicketDeletion(ticket, context)]);
    },
    async deleteSeason(seasonId) {
      await enqueue((context) => [buildSeasonDeletion(seasonId, context)]);
    },
    async syncNow() {
      await getAccountSync().loop.syncNow();
    },
    async dismissRejectedEdits(seenEdits) {
      await getAccountSync().replica.dismissRejectedEdits(seenEdits);
    },
  };
}
