import type { EventRecord, EventWithTickets, Profile, Team, Ticket } from '@/domain/models';
import type { KeyValueStorage } from '@/lib/platform/platform-adapters';

import { createDefaultTicket } from './default-rows';
import { createDraft, EMPTY_SNAPSHOT, type Snapshot } from './snapshot';
import { listKeys, readEntries, removeKeys } from './storage-keys';

const CACHE_ROOT = 'cache/';
/** Increment when a stored row changes shape; the app then pulls a full snapshot. */
const CACHE_FORMAT_VERSION = 1;
const CHECKPOINT_NAME = 'cursor';
const DEFAULT_TICKET = createDefaultTicket('', '', '');
const TICKET_FIELDS = (Object.keys(DEFAULT_TICKET) as (keyof Ticket)[]).filter(
  (field) => field !== 'eventId',
);

/** Written after the rows, so its presence means that they are complete up to `cursor`. */
export interface Checkpoint {
  cursor: string;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

interface CacheContents {
  snapshot: Snapshot;
  checkpoint: Checkpoint | null;
}

/** Tickets omit their `eventId` and every field that has its default value. */
interface StoredEvent extends EventRecord {
  tickets: (Partial<Ticket> & Pick<Ticket, 'id' | 'seat'>)[];
}

function serializeEvent(event: EventWithTickets): string {
  const tickets = event.tickets.map((ticket) =>
    Object.fromEntries(
      TICKET_FIELDS.filter((field) => ticket[field] !== DEFAULT_TICKET[field]).map((field) => [
        field,
        ticket[field],
      ]),
    ),
  );
  return JSON.stringify({ ...event, tickets });
}

function parseEvent(json: string): EventWithTickets {
  const event: StoredEvent = JSON.parse(json);
  const tickets = event.tickets.map((ticket) =>
    Object.assign(createDefaultTicket(ticket.id, event.id, ticket.seat), ticket),
  );
  return { ...event, tickets };
}

/** Maps each entry's name to its row. */
function listRows(snapshot: Snapshot): Map<string, object> {
  const rows = new Map<string, object>();
  if (snapshot.profile) rows.set('profile', snapshot.profile);
  for (const [id, team] of snapshot.teams) rows.set(`team/${id}`, team);
  for (const [id, season] of snapshot.seasons) rows.set(`season/${id}`, season);
  for (const [id, event] of snapshot.events) rows.set(`event/${id}`, event);
  for (const [id, link] of snapshot.links) rows.set(`link/${id}`, link);
  return rows;
}

function serializeRow(row: object): string {
  return 'tickets' in row ? serializeEvent(row as EventWithTickets) : JSON.stringify(row);
}

/** The server's rows of one account, in one storage entry per row. An event holds its tickets. */
export class Cache {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;

  constructor(storage: KeyValueStorage, accountId: string) {
    this.storage = storage;
    this.prefix = `${CACHE_ROOT}v${CACHE_FORMAT_VERSION}/${accountId}/`;
  }

  /** Rejects when an entry is corrupt. */
  async read(): Promise<CacheContents> {
    const teams = new Map<string, Team>();
    const snapshot = createDraft({ ...EMPTY_SNAPSHOT, teams });
    let checkpoint: Checkpoint | null = null;
    for (const [name, json] of await readEntries(this.storage, this.prefix)) {
      const [type, id = ''] = name.split('/');
      if (type === 'event') snapshot.events.set(id, parseEvent(json));
      else if (type === 'team') teams.set(id, JSON.parse(json));
      else if (type === 'season') snapshot.seasons.set(id, JSON.parse(json));
      else if (type === 'link') snapshot.links.set(id, JSON.parse(json));
      else if (type === 'profile') snapshot.profile = JSON.parse(json);
      else if (type === CHECKPOINT_NAME) checkpoint = JSON.parse(json);
    }
    return { snapshot, checkpoint };
  }

  /** Writes the rows that differ by reference between the two snapshots. */
  async writeChanges(previous: Snapshot, next: Snapshot): Promise<void> {
    const previousRows = listRows(previous);
    const nextRows = listRows(next);
    const entries = [...nextRows]
      .filter(([name, row]) => previousRows.get(name) !== row)
      .map(([name, row]): [string, string] => [this.prefix + name, serializeRow(row)]);
    if (entries.length > 0) await this.storage.multiSet(entries);
    const removedNames = [...previousRows.keys()].filter((name) => !nextRows.has(name));
    await removeKeys(
      this.storage,
      removedNames.map((name) => this.prefix + name),
    );
  }

  async writeCheckpoint(checkpoint: Checkpoint): Promise<void> {
    await this.storage.setItem(this.prefix + CHECKPOINT_NAME, JSON.stringify(checkpoint));
  }

  async writeProfile(profile: Profile): Promise<void> {
    await this.writeChanges(EMPTY_SNAPSHOT, { ...EMPTY_SNAPSHOT, profile });
  }

  /**
   * Removes the entries of every account and format version. The cursor goes first, so that an
   * interruption cannot leave a cursor without its rows.
   */
  async clear(): Promise<void> {
    const keys = await listKeys(this.storage, CACHE_ROOT);
    await removeKeys(
      this.storage,
      keys.filter((key) => key.endsWith(`/${CHECKPOINT_NAME}`)),
    );
    await removeKeys(this.storage, keys);
  }
}
