import { groupBy } from '@/domain/collections';
import { getErrorMessage, getErrorStatus, isPermanentError } from '@/lib/api/api-error';
import type { EditResult, SyncApi } from '@/lib/api/sync';

import type { FieldGroupName } from './field-groups';
import type {
  EventEditOperation,
  Operation,
  RejectedEdit,
  TicketEditOperation,
} from './operations';

/** The server's refusal of an operation. Without `groupNames`, none of it was applied. */
export interface Rejection extends RejectedEdit {
  groupNames?: readonly FieldGroupName[];
}

const OUTCOMES_BY_STATUS: Record<number, RejectedEdit['outcome']> = {
  404: 'deleted',
  409: 'conflict',
};

function buildBatchItem(operation: TicketEditOperation | EventEditOperation): { id: string } {
  const item = { id: operation.id, create: operation.create, ...operation.groups };
  if (operation.kind === 'editEvent' || !operation.groups.statusDetails) return item;
  const statusDetails = {
    ...operation.groups.statusDetails,
    expectedStatus: operation.expectedStatus,
  };
  return Object.assign(item, { statusDetails });
}

function toRejections(operation: Operation, editResult: EditResult | undefined): Rejection[] {
  if (!editResult) throw new Error(`results has no entry for id ${operation.id}`);
  const { result: outcome, rejectedGroups, error } = editResult;
  if (outcome === 'applied') return [];
  const isPartial =
    (outcome === 'superseded' || outcome === 'conflict') && rejectedGroups.length > 0;
  return [
    {
      operation,
      outcome,
      message: error?.message ?? null,
      groupNames: isPartial ? rejectedGroups : undefined,
    },
  ];
}

async function sendBatch(
  api: SyncApi,
  path: '/events' | '/tickets',
  operations: (TicketEditOperation | EventEditOperation)[],
): Promise<Rejection[]> {
  const results = await api.putBatch(path, operations.map(buildBatchItem));
  return operations.flatMap((operation, index) => toRejections(operation, results[index]));
}

/** `operations` holds either edits of tickets, edits of events, or a single other operation. */
async function sendRequest(api: SyncApi, operations: Operation[]): Promise<Rejection[]> {
  const [operation] = operations;
  switch (operation?.kind) {
    case 'editTicket':
      return sendBatch(
        api,
        '/tickets',
        operations.filter((item) => item.kind === 'editTicket'),
      );
    case 'editEvent':
      return sendBatch(
        api,
        '/events',
        operations.filter((item) => item.kind === 'editEvent'),
      );
    case 'editSeason':
      return toRejections(
        operation,
        await api.putRow(`/seasons/${operation.id}`, operation.groups),
      );
    case 'editProfile':
      return toRejections(operation, await api.putRow('/profile', operation.groups.profile));
    case 'deleteTicket':
    case 'deleteEvent': {
      const { id, kind, expectedSoldTicketIds } = operation;
      await api.deleteRow(`/${kind === 'deleteTicket' ? 'tickets' : 'events'}/${id}`, {
        expectedSoldTicketIds,
      });
      break;
    }
    case 'deleteSeason':
      await api.deleteRow(`/seasons/${operation.id}`);
  }
  return [];
}

/** Sends `operations` in order. Rejects on a transient failure, after which all can be resent. */
export async function sendOperations(api: SyncApi, operations: Operation[]): Promise<Rejection[]> {
  const requests = groupBy(operations, ({ kind, id }) =>
    kind === 'editTicket' || kind === 'editEvent' ? kind : id,
  );
  const rejections: Rejection[] = [];
  for (const requestOperations of requests.values()) {
    try {
      rejections.push(...(await sendRequest(api, requestOperations)));
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      const outcome = OUTCOMES_BY_STATUS[getErrorStatus(error) ?? 0] ?? 'invalid';
      const message = getErrorMessage(error);
      rejections.push(...requestOperations.map((operation) => ({ operation, outcome, message })));
    }
  }
  return rejections;
}
