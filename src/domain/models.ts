import type { components } from '@/lib/api/schema';

type Schemas = components['schemas'];

export type GameType = Schemas['GameType'];
export type League = Schemas['League'];
export type PackageScope = Schemas['PackageScope'];
export type PurchaseType = Schemas['PurchaseType'];
export type TicketStatus = Schemas['TicketStatus'];

export type Profile = Schemas['Profile'];
export type Team = Schemas['Team'];
export type Season = Schemas['Season'];
/** Named to avoid the global `Event` type. */
export type EventRecord = Schemas['Event'];
export type Ticket = Schemas['Ticket'];
export type ShareLink = Schemas['ShareLink'];

export interface EventWithTickets extends EventRecord {
  /** In the order of `Season.seats`. A seat whose ticket was deleted has no entry. */
  tickets: Ticket[];
}

export interface SeasonData {
  season: Season;
  team: Team;
  /** Ordered by local start time, then id. */
  events: EventWithTickets[];
}

/**
 * Everything that the screens show. Values are immutable, and an update replaces only the objects
 * on the path to a changed row, so reference equality detects changes.
 */
export interface AccountData {
  profile: Profile | null;
  /** Newest year first, then by creation time. */
  seasons: SeasonData[];
  teamsById: Record<string, Team>;
  links: ShareLink[];
}
