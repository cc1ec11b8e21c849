import { groupBy } from '@/domain/collections';
import type { TicketStatus } from '@/domain/models';

import {
  type EditOperation,
  isEditOperation,
  type Mutation,
  type Operation,
  type RejectedEdit,
} from './operations';
import type { Rejection } from './send-operations';
import type { Snapshot } from './snapshot';

/** Returns `operation` with the groups that pass `predicate`, or nothing if none does. */
function filterGroups(operation: EditOperation, predicate: (name: string) => boolean): Operation[] {
  const entries = Object.entries(operation.groups).filter(([name]) => predicate(name));
  return entries.length === 0 ? [] : [{ ...operation, groups: Object.fromEntries(entries) }];
}

function isGroupRejected({ groupNames }: Rejection, name: string): boolean {
  return groupNames?.some((groupName) => groupName === name) ?? true;
}

/** Returns `mutation` with only what the server applied. */
export function removeRejectedEdits(mutation: Mutation, rejections: Rejection[]): Mutation {
  const rejectionsById = new Map(
    rejections.map((rejection) => [rejection.operation.id, rejection]),
  );
  const operations = mutation.operations.flatMap((operation) => {
    const rejection = rejectionsById.get(operation.id);
    if (!rejection) return operation;
    return isEditOperation(operation)
      ? filterGroups(operation, (name) => !isGroupRejected(rejection, name))
      : [];
  });
  return { ...mutation, operations };
}

/** Returns the ids of the operation's row and of its ancestors. */
function getRowPath(operation: Operation, snapshot: Snapshot): (string | undefined)[] {
  const eventId = 'eventId' in operation ? operation.eventId : operation.id;
  return [operation.id, eventId, snapshot.events.get(eventId)?.seasonId];
}

/**
 * Returns the rejections to show to the user. An edit that a later queued operation overwrites or
 * deletes is omitted: on a replay, the server rejects it because of the user's own later edit.
 */
export function selectReportedEdits(
  rejections: Rejection[],
  laterOperations: Operation[],
  snapshot: Snapshot,
): RejectedEdit[] {
  const laterEditsById = groupBy(laterOperations.filter(isEditOperation), ({ id }) => id);
  const deletedIds = new Set<string | undefined>(
    laterOperations.filter((operation) => !isEditOperation(operation)).map(({ id }) => id),
  );
  return rejections.flatMap((rejection) => {
    const { operation, outcome, message, groupNames } = rejection;
    if (getRowPath(operation, snapshot).some((id) => deletedIds.has(id))) return [];
    if (!groupNames || !isEditOperation(operation)) return { operation, outcome, message };
    const laterEdits = laterEditsById.get(operation.id) ?? [];
    return filterGroups(
      operation,
      (name) =>
        isGroupRejected(rejection, name) && !laterEdits.some(({ groups }) => name in groups),
    ).map((rejectedOperation) => ({ operation: rejectedOperation, outcome, message }));
  });
}

/** Maps the id of each ticket whose sale was rejected to the status that preceded the sale. */
function getStatusesBeforeRejectedSales(rejections: Rejection[]): Map<string, TicketStatus> {
  const statuses = new Map<string, TicketStatus>();
  for (const rejection of rejections) {
    const { operation } = rejection;
    if (
      operation.kind === 'editTicket' &&
      operation.groups.statusDetails?.status === 'sold' &&
      operation.expectedStatus !== 'sold' &&
      isGroupRejected(rejection, 'statusDetails')
    ) {
      statuses.set(operation.id, operation.expectedStatus);
    }
  }
  return statuses;
}

/**
 * Corrects the expectations of operations that were queued on top of a rejected sale. The user saw
 * only that sale, so undoing or deleting it must not remove the one that another device recorded.
 */
export function rebaseMutations(laterMutations: Mutation[], rejections: Rejection[]): Mutation[] {
  const statuses = getStatusesBeforeRejectedSales(rejections);

  function rebaseOperation(operation: Operation): Operation {
    if ('expectedSoldTicketIds' in operation) {
      const expectedSoldTicketIds = operation.expectedSoldTicketIds.filter(
        (id) => !statuses.has(id),
      );
      return { ...operation, expectedSoldTicketIds };
    }
    const expectedStatus = statuses.get(operation.id);
    if (operation.kind !== 'editTicket' || !operation.groups.statusDetails || !expectedStatus) {
      return operation;
    }
    // Operations after this one depend on its outcome instead.
    statuses.delete(operation.id);
    return { ...operation, expectedStatus };
  }

  return laterMutations.map((mutation) =>
    statuses.size === 0
      ? mutation
      : { ...mutation, operations: mutation.operations.map(rebaseOperation) },
  );
}
