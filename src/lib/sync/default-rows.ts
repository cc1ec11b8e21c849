import type { EventRecord, Ticket } from '@/domain/models';

import { INITIAL_UPDATED_AT } from './field-groups';

/** Returns a ticket as the server creates it, without a face value. */
export function createDefaultTicket(id: string, eventId: string, seat: string): Ticket {
  return {
    id,
    eventId,
    seat,
    faceValueCents: null,
    status: 'held',
    listPriceCents: null,
    soldPriceCents: null,
    feesCents: 0,
    platform: null,
    saleDate: null,
    isAttendancePlanned: false,
    attended: false,
    isPayoutReceived: false,
    recipientName: null,
    buyerNote: null,
    faceValueUpdatedAt: INITIAL_UPDATED_AT,
    statusDetailsUpdatedAt: INITIAL_UPDATED_AT,
    payoutUpdatedAt: INITIAL_UPDATED_AT,
    recipientDetailsUpdatedAt: INITIAL_UPDATED_AT,
  };
}

/** Returns a manual event before its `schedule` and `purchase` groups are applied. */
export function createDefaultEvent(id: string, seasonId: string): EventRecord {
  return {
    id,
    seasonId,
    sourceGameId: null,
    startsAt: INITIAL_UPDATED_AT,
    timeTbd: false,
    opponent: '',
    opponentTeamId: null,
    isHome: true,
    isNeutralSite: false,
    venue: null,
    gameType: 'regular',
    manual: true,
    cancelled: false,
    isPostponed: false,
    sourceNote: null,
    purchaseType: 'package',
    purchaseCostCents: null,
    scheduleUpdatedAt: INITIAL_UPDATED_AT,
    purchaseUpdatedAt: INITIAL_UPDATED_AT,
  };
}
