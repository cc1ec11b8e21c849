import type { EventRecord, Profile, Season, Ticket } from './models';

/** A row as the user saw it and as the user left it. Only field groups that differ are saved. */
export interface Change<Row> {
  before: Row;
  after: Row;
}

/** The changes of one user action, which are saved and undone together. */
export interface ChangeSet {
  tickets?: Change<Ticket>[];
  events?: Change<EventRecord>[];
  seasons?: Change<Season>[];
  profile?: Change<Profile>;
}

/** Pairs each of `rows` with the result of `update`. */
export function mapToChanges<Row>(
  rows: readonly Row[],
  update: (row: Row, index: number) => Row,
): Change<Row>[] {
  return rows.map((before, index) => ({ before, after: update(before, index) }));
}
