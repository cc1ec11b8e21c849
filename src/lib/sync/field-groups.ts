import type { Change } from '@/domain/change-set';
import type { EventRecord, Profile, Season, Ticket } from '@/domain/models';
import { STATUS_FIELDS } from '@/domain/ticket-status';
import type { components } from '@/lib/api/schema';

export type FieldGroupName = components['schemas']['FieldGroup'];

/** Fields that are saved together and share one timestamp. */
export interface FieldGroup<Row> {
  name: FieldGroupName;
  updatedAtField: keyof Row;
  fields: readonly (keyof Row)[];
}

/** The new values of each changed group, in the API's format. */
export type GroupEdits<Row> = Partial<Record<FieldGroupName, Partial<Row> & { updatedAt: string }>>;

/** The timestamp of a group that was never edited. */
export const INITIAL_UPDATED_AT = '1970-01-01T00:00:00Z';

export const TICKET_GROUPS: readonly FieldGroup<Ticket>[] = [
  { name: 'faceValue', updatedAtField: 'faceValueUpdatedAt', fields: ['faceValueCents'] },
  { name: 'statusDetails', updatedAtField: 'statusDetailsUpdatedAt', fields: STATUS_FIELDS },
  { name: 'payout', updatedAtField: 'payoutUpdatedAt', fields: ['isPayoutReceived'] },
  {
    name: 'recipientDetails',
    updatedAtField: 'recipientDetailsUpdatedAt',
    fields: ['recipientName', 'buyerNote'],
  },
];

export const EVENT_GROUPS: readonly FieldGroup<EventRecord>[] = [
  {
    name: 'schedule',
    updatedAtField: 'scheduleUpdatedAt',
    fields: [
      'startsAt',
      'timeTbd',
      'opponent',
      'opponentTeamId',
      'isHome',
      'venue',
      'gameType',
      'cancelled',
    ],
  },
  {
    name: 'purchase',
    updatedAtField: 'purchaseUpdatedAt',
    fields: ['purchaseType', 'purchaseCostCents'],
  },
];

export const SEASON_GROUPS: readonly FieldGroup<Season>[] = [
  {
    name: 'packageDetails',
    updatedAtField: 'packageDetailsUpdatedAt',
    fields: [
      'section',
      'row',
      'packageCostCents',
      'faceValueCents',
      'packageScope',
      'includesPreseason',
    ],
  },
  { name: 'netCost', updatedAtField: 'netCostUpdatedAt', fields: ['netCostOn'] },
];

export const PROFILE_GROUPS: readonly FieldGroup<Profile>[] = [
  {
    name: 'profile',
    updatedAtField: 'updatedAt',
    fields: ['reminderHours', 'actionRemindersOn', 'pushToken'],
  },
];

export function pickGroupFields<Row>(group: FieldGroup<Row>, row: Partial<Row>): Partial<Row> {
  const values: Partial<Row> = {};
  for (const field of group.fields) values[field] = row[field];
  return values;
}

export function isGroupEqual<Row>(group: FieldGroup<Row>, left: Row, right: Row): boolean {
  return group.fields.every((field) =>
    // The server omits `.000`, so one instant has two spellings.
    field === 'startsAt'
      ? Date.parse(String(left[field])) === Date.parse(String(right[field]))
      : left[field] === right[field],
  );
}

/**
 * Returns the groups that `change` modifies. Each is stamped `nowMs`, or just after its timestamp
 * in `currentRow` if that is later, so that an edit always beats the value that it replaces.
 */
export function diffGroups<Row>(
  groups: readonly FieldGroup<Row>[],
  { before, after }: Change<Row>,
  currentRow: Row,
  nowMs: number,
): GroupEdits<Row> {
  const edits: GroupEdits<Row> = {};
  for (const group of groups) {
    if (isGroupEqual(group, before, after)) continue;
    const knownMs = Date.parse(String(currentRow[group.updatedAtField]));
    const updatedAt = new Date(Math.max(nowMs, knownMs + 1)).toISOString();
    edits[group.name] = { ...pickGroupFields(group, after), updatedAt };
  }
  return edits;
}

export function applyGroupEdits<Row>(
  groups: readonly FieldGroup<Row>[],
  row: Row,
  edits: GroupEdits<Row>,
): Row {
  return groups.reduce((editedRow, group) => {
    const edit = edits[group.name];
    return edit
      ? { ...editedRow, ...pickGroupFields(group, edit), [group.updatedAtField]: edit.updatedAt }
      : editedRow;
  }, row);
}

/** Mirrors the server, which forces `isPayoutReceived` to false unless the ticket is sold. */
export function normalizePayout(ticket: Ticket): Ticket {
  return ticket.isPayoutReceived && ticket.status !== 'sold'
    ? { ...ticket, isPayoutReceived: false }
    : ticket;
}
