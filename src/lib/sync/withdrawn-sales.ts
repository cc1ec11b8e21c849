import { INITIAL_UPDATED_AT } from './field-groups';
import type { Operation } from './operations';

/** Returns the ids of the tickets whose sale `operation` knowingly removes. */
function getWithdrawnTicketIds(operation: Operation): string[] {
  if ('expectedSoldTicketIds' in operation) return operation.expectedSoldTicketIds;
  if (operation.kind !== 'editTicket' || operation.expectedStatus !== 'sold') return [];
  const { statusDetails } = operation.groups;
  return statusDetails && statusDetails.status !== 'sold' ? [operation.id] : [];
}

/**
 * Gives the lowest timestamp to each new sale that one of `laterOperations` removes again.
 *
 * With its own timestamp, such a sale would replace an older sale from another device, and the
 * removal would then erase both. It cannot be omitted either, because a request whose reply was lost
 * may have stored it. With the lowest timestamp, it is `applied` only in that case.
 */
export function backdateWithdrawnSales(
  operations: Operation[],
  laterOperations: Operation[],
): Operation[] {
  const withdrawnTicketIds = new Set(laterOperations.flatMap(getWithdrawnTicketIds));
  return operations.map((operation) => {
    if (operation.kind !== 'editTicket' || !withdrawnTicketIds.has(operation.id)) return operation;
    const { groups, expectedStatus } = operation;
    if (groups.statusDetails?.status !== 'sold' || expectedStatus === 'sold') return operation;
    const statusDetails = { ...groups.statusDetails, updatedAt: INITIAL_UPDATED_AT };
    return { ...operation, groups: { ...groups, statusDetails } };
  });
}
