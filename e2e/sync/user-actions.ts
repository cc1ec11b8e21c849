import { mapToChanges } from '@/domain/change-set';
import { markGiven, markHeld, markListed, markSold } from '@/domain/ticket-status';

import { buildEventValues } from './manual-season';

export function sellTickets(client, tickets, firstPriceCents) {
  const sale = { feesCents: 0, platform: null, saleDate: null, isPayoutReceived: false };
  return client.store.actions.saveChanges({
    tickets: mapToChanges(tickets, (ticket, index) =>
      markSold(ticket, { ...sale, soldPriceCents: firstPriceCents + index }),
    ),
  });
}

function saveTickets(client, tickets, updateTicket) {
  return client.store.actions.saveChanges({ tickets: mapToChanges(tickets, updateTicket) });
}

/**
 * What a user can do on a client. `event` and `ticket` are rows on its screen, and `amount` is
 * unique to the action. An action that returns a function can be undone with it.
 */
export const USER_ACTIONS = {
  sellTicket: ({ client, ticket, amount }) => ticket && sellTickets(client, [ticket], amount),
  sellEvent: ({ client, event, amount }) => event && sellTickets(client, event.tickets, amount),
  listTicket: ({ client, ticket, amount }) =>
    ticket && saveTickets(client, [ticket], () => markListed(ticket, amount, null)),
  giveTicket: ({ client, ticket }) => ticket && saveTickets(client, [ticket], markGiven),
  clearTicket: ({ client, ticket }) => ticket && saveTickets(client, [ticket], markHeld),
  editNote: ({ client, ticket, amount }) =>
    ticket && saveTickets(client, [ticket], () => ({ ...ticket, buyerNote: `Note ${amount}` })),
  markAllPaid: ({ client }) =>
    saveTickets(client, client.tickets, (ticket) => ({
      ...ticket,
      isPayoutReceived: ticket.status === 'sold',
    })),
  applyFaceValueToAll: ({ client, amount }) =>
    saveTickets(client, client.tickets, (ticket) => ({ ...ticket, faceValueCents: amount })),
  editEvent: ({ client, event, amount }) =>
    event &&
    client.store.actions.saveChanges({
      events: [
        {
          before: event,
          after: {
            ...event,
            ...buildEventValues(amount),
            purchaseType: 'separate',
            purchaseCostCents: amount,
          },
        },
      ],
    }),
  editSeason: ({ client, season, amount }) =>
    season &&
    client.store.actions.saveChanges({
      seasons: [
        {
          before: season,
          after: { ...season, faceValueCents: amount, netCostOn: !season.netCostOn },
        },
      ],
    }),
  editProfile: ({ client, amount }) => {
    const { profile } = client.state.data;
    return client.store.actions.saveChanges({
      profile: { before: profile, after: { ...profile, reminderHours: 1 + (amount % 168) } },
    });
  },
  createEvent: ({ client, season, amount }) =>
    season &&
    client.store.actions.createEvent({
      seasonId: season.id,
      ...buildEventValues(amount),
      purchaseType: 'package',
      purchaseCostCents: null,
    }),
  createTicket: ({ client, season, event }) => {
    const freeSeat =
      event && season.seats.find((seat) => !event.tickets.some((ticket) => ticket.seat === seat));
    return freeSeat && client.store.actions.createTicket(event.id, freeSeat);
  },
  deleteTicket: ({ client, ticket }) => ticket && client.store.actions.deleteTicket(ticket),
  deleteEvent: ({ client, event }) => event && client.store.actions.deleteEvent(event),
  deleteSeason: ({ client, season }) => season && client.store.actions.deleteSeason(season.id),
  undo: ({ undoLastAction }) => undoLastAction?.(),
};
