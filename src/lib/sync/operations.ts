import type { EventTime } from '@/domain/event-time';
import type { EventRecord, Profile, Season, Ticket, TicketStatus } from '@/domain/models';
import type { components } from '@/lib/api/schema';

import type { GroupEdits } from './field-groups';

type Schemas = components['schemas'];

/** Names a row for the user. It is stored with the operation, which can outlive the row. */
export interface Subject {
  title: string;
  eventTime?: EventTime;
  seat?: string;
}

interface BaseOperation {
  /** The id of the row. */
  id: string;
  subject: Subject;
}

export interface TicketEditOperation extends BaseOperation {
  kind: 'editTicket';
  eventId: string;
  create?: Schemas['TicketCreation'];
  groups: GroupEdits<Ticket>;
  /** The status that the user saw. */
  expectedStatus: TicketStatus;
}

export interface EventEditOperation extends BaseOperation {
  kind: 'editEvent';
  create?: Schemas['EventCreation'];
  groups: GroupEdits<EventRecord>;
}

export type EditOperation =
  | TicketEditOperation
  | EventEditOperation
  | (BaseOperation & { kind: 'editSeason'; groups: GroupEdits<Season> })
  | (BaseOperation & { kind: 'editProfile'; groups: GroupEdits<Profile> });

type DeleteOperation =
  | (BaseOperation & { kind: 'deleteTicket'; eventId: string; expectedSoldTicketIds: string[] })
  | (BaseOperation & { kind: 'deleteEvent'; expectedSoldTicketIds: string[] })
  | (BaseOperation & { kind: 'deleteSeason' });

/** A write to one row. */
export type Operation = EditOperation | DeleteOperation;

/** One queue entry. A user action with many operations spans several, which share `actionId`. */
export interface Mutation {
  sequence: number;
  actionId: string;
  operations: Operation[];
}

/** The part of an operation that the server did not apply. */
export interface RejectedEdit {
  operation: Operation;
  outcome: Exclude<Schemas['EditOutcome'], 'applied'>;
  /** The server's reason, if it gave one. */
  message: string | null;
}

export function isEditOperation(operation: Operation): operation is EditOperation {
  return 'groups' in operation;
}
