import type { ChangeSet } from '../change-set';
import type { SeasonData } from '../models';
import { getTicketCost } from '../ticket-costs';

/** The sums over the tickets of a change set. */
export interface ChangePreview {
  /** Whether there is at least one ticket, and each has a sold price. */
  isSale: boolean;
  salesCents: number;
  feesCents: number;
  costCents: number;
  isCostEstimated: boolean;
  profitCents: number;
}

function applyChanges(
  seasonData: SeasonData,
  { tickets = [], events = [] }: ChangeSet,
): SeasonData {
  const ticketsById = new Map(tickets.map(({ after }) => [after.id, after]));
  return {
    ...seasonData,
    events: seasonData.events.map((event) => ({
      ...event,
      ...events.find(({ after }) => after.id === event.id)?.after,
      tickets: event.tickets.map((ticket) => ticketsById.get(ticket.id) ?? ticket),
    })),
  };
}

/** Costs are computed after applying `changeSet`, because a sale or a purchase can alter them. */
export function previewChanges(seasonData: SeasonData, changeSet: ChangeSet): ChangePreview {
  const changedSeasonData = applyChanges(seasonData, changeSet);
  const preview = { salesCents: 0, feesCents: 0, costCents: 0, isCostEstimated: false };
  const tickets = changeSet.tickets?.map(({ after }) => after) ?? [];
  for (const ticket of tickets) {
    const cost = getTicketCost(changedSeasonData, ticket.id);
    preview.salesCents += ticket.soldPriceCents ?? 0;
    preview.feesCents += ticket.feesCents;
    preview.costCents += cost.cents;
    preview.isCostEstimated ||= cost.isEstimated;
  }
  return {
    ...preview,
    isSale: tickets.length > 0 && tickets.every(({ soldPriceCents }) => soldPriceCents !== null),
    profitCents: preview.salesCents - preview.feesCents - preview.costCents,
  };
}
