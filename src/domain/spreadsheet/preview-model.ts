import type { Change, ChangeSet } from '../change-set';
import type { EventWithTickets, SeasonData, Team, Ticket } from '../models';
import type { ColumnMatch } from './import-fields';
import type { DateOrder } from './parse-date';

export interface ImportContext {
  seasonData: SeasonData;
  teamsById: Record<string, Team>;
  now: Date;
}

/** The holder's choices. */
export interface ImportOptions {
  columns: ColumnMatch[];
  /** Null uses the order that the dates prove, if they prove one. */
  dateOrder: DateOrder | null;
  isPreseasonCounted: boolean;
  /** The labels of other sections whose rows are the holder's too. */
  claimedLocations: string[];
  /** The flagged rows to import. */
  includedRowNumbers: number[];
  /** The event chosen for a row that matched none or several. */
  eventIdsByRowNumber: Record<number, string>;
}

export interface MatchedRow {
  kind: 'matched';
  rowNumber: number;
  event: EventWithTickets;
  /** The events that the holder chose `event` from, or none. */
  candidates: EventWithTickets[];
  /** One per covered ticket, including tickets that stay as they are. */
  changes: Change<Ticket>[];
  hasChanges: boolean;
  isSale: boolean;
  /** Describes the recorded values that the row replaces. */
  overwrites: string[];
  /** A row with warnings is flagged, and is left out unless the holder includes it. */
  warnings: string[];
  isIncluded: boolean;
}

export interface UnmatchedRow {
  kind: 'unmatched';
  rowNumber: number;
  cells: string[];
  reason: string;
  /** The events that the holder can choose from, or none. */
  candidates: EventWithTickets[];
}

export type PreviewRow = MatchedRow | UnmatchedRow;

export interface OtherLocation {
  label: string;
  rowCount: number;
  isClaimed: boolean;
}

/** Covers the included rows, whether or not they change anything. */
interface ImportTotals {
  salesCents: number;
  feesCents: number;
  soldTicketCount: number;
  changedTicketCount: number;
}

export interface ImportPreview {
  /** In table order, without the rows of other sections. */
  rows: PreviewRow[];
  otherLocations: OtherLocation[];
  /** A date that reads both ways, unless the table is evidently month first. */
  ambiguousDateText: string | null;
  /** The order in which dates were read. */
  dateOrder: DateOrder | null;
  totals: ImportTotals;
  changeSet: Required<Pick<ChangeSet, 'tickets'>>;
}
