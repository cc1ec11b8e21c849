import type { Change, ChangeSet } from '@/domain/change-set';

import {
  EVENT_GROUPS,
  type FieldGroup,
  isGroupEqual,
  normalizePayout,
  pickGroupFields,
  PROFILE_GROUPS,
  SEASON_GROUPS,
  TICKET_GROUPS,
} from './field-groups';
import { findTicket, type Snapshot } from './snapshot';

function invertChanges<Row>(
  groups: readonly FieldGroup<Row>[],
  changes: Change<Row>[],
  [originalSnapshot, currentSnapshot]: [Snapshot, Snapshot],
  findRow: (snapshot: Snapshot, row: Row) => Row | null | undefined,
): Change<Row>[] {
  return changes.flatMap(({ before, after }) => {
    const originalRow = findRow(originalSnapshot, before);
    const currentRow = findRow(currentSnapshot, before);
    if (!originalRow || !currentRow) return [];
    const revertedRow = groups
      .filter(
        (group) => !isGroupEqual(group, before, after) && isGroupEqual(group, after, currentRow),
      )
      .reduce<Row>(
        (row, group) => ({ ...row, ...pickGroupFields(group, originalRow) }),
        currentRow,
      );
    return { before: currentRow, after: revertedRow };
  });
}

/**
 * Returns the changes that restore `originalSnapshot`, the rows just before `changeSet` was saved.
 * They start from the current rows, so the server treats them as an ordinary, newer edit. Groups
 * that have changed since the save, and rows that were deleted, are skipped.
 */
export function invertChangeSet(
  { tickets = [], events = [], seasons = [], profile }: ChangeSet,
  originalSnapshot: Snapshot,
  currentSnapshot: Snapshot,
): ChangeSet {
  const snapshots: [Snapshot, Snapshot] = [originalSnapshot, currentSnapshot];
  return {
    tickets: invertChanges(TICKET_GROUPS, tickets, snapshots, findTicket).map((change) => ({
      ...change,
      after: normalizePayout(change.after),
    })),
    events: invertChanges(EVENT_GROUPS, events, snapshots, (snapshot, { id }) =>
      snapshot.events.get(id),
    ),
    seasons: invertChanges(SEASON_GROUPS, seasons, snapshots, (snapshot, { id }) =>
      snapshot.seasons.get(id),
    ),
    profile:
      profile &&
      invertChanges(PROFILE_GROUPS, [profile], snapshots, (snapshot) => snapshot.profile)[0],
  };
}
