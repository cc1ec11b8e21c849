import { readAmountCents } from '../draft-fields';
import { memoizeByReference } from '../memoize';
import type { SeasonData, Ticket } from '../models';
import { formatAmountInput } from '../money';

export const PRIVATE_PLATFORM = 'Private';
export const OTHER_PLATFORM = 'Other';
const MARKETPLACES = ['StubHub', 'SeatGeek', 'Ticketmaster', 'Vivid Seats', 'TickPick'];
export const NAMED_PLATFORMS: readonly string[] = [...MARKETPLACES, PRIVATE_PLATFORM];

export interface FeeDraft {
  platform: string | null;
  /** The rate that is suggested until a fee is typed. */
  feeRatePermille: number | null;
  typedFeesText: string | null;
}

/** Rounds to 0.1%, which removes the error of a fee that was itself rounded to the cent. */
function getFeeRatePermille(soldPriceCents: number | null, feesCents: number): number | null {
  return soldPriceCents ? Math.round((feesCents * 1000) / soldPriceCents) : null;
}

const listPricedSales = memoizeByReference(({ events }: SeasonData) =>
  events.flatMap(({ tickets }) => tickets.filter(({ soldPriceCents }) => soldPriceCents)),
);

function isLaterSale(ticket: Ticket, other: Ticket): boolean {
  if (ticket.saleDate !== other.saleDate) return (ticket.saleDate ?? '') > (other.saleDate ?? '');
  return Date.parse(ticket.statusDetailsUpdatedAt) > Date.parse(other.statusDetailsUpdatedAt);
}

/** Returns the fee rate of the latest sale on `platform` in any season, or null if there is none. */
export function findLastFeeRatePermille(
  seasons: readonly SeasonData[],
  platform: string | null,
): number | null {
  const platformKey = platform?.trim().toLowerCase();
  if (platformKey === undefined) return null;
  const sales = seasons
    .flatMap(listPricedSales)
    .filter((ticket) => ticket.platform?.toLowerCase() === platformKey);
  if (sales.length === 0) return null;
  const lastSale = sales.reduce((last, ticket) => (isLaterSale(ticket, last) ? ticket : last));
  return getFeeRatePermille(lastSale.soldPriceCents, lastSale.feesCents);
}

/** Returns the draft fields that change when `platform` is picked. */
export function selectPlatform(
  seasons: readonly SeasonData[],
  platform: string | null,
): Omit<FeeDraft, 'typedFeesText'> {
  return { platform, feeRatePermille: findLastFeeRatePermille(seasons, platform) };
}

/** Whether `draft` names a platform that charges fees, but has neither a typed fee nor a rate. */
export function isFeeUnknown({ platform, feeRatePermille, typedFeesText }: FeeDraft): boolean {
  const isMarketplace = platform !== null && MARKETPLACES.includes(platform);
  return isMarketplace && feeRatePermille === null && typedFeesText === null;
}

/** Returns the text of the fee field: the typed fee, else the suggested one. */
export function getFeesText(draft: FeeDraft, soldPriceText: string): string {
  if (draft.typedFeesText !== null) return draft.typedFeesText;
  const soldPriceCents = readAmountCents(soldPriceText);
  if (soldPriceCents === null || !draft.feeRatePermille) return '';
  return formatAmountInput(Math.round((soldPriceCents * draft.feeRatePermille) / 1000));
}

/** Formats as `Fees · 15%`, or `Fees` while there is no rate. */
export function formatFeesLabel(soldPriceText: string, feesText: string): string {
  const ratePermille = getFeeRatePermille(
    readAmountCents(soldPriceText),
    readAmountCents(feesText) ?? 0,
  );
  return ratePermille && ratePermille <= 1000 ? `Fees · ${ratePermille / 10}%` : 'Fees';
}

/** Returns the platform that all of `tickets` share, or null. */
export function findCommonPlatform(tickets: readonly Ticket[]): string | null {
  const platform = tickets[0]?.platform ?? null;
  return tickets.every((ticket) => ticket.platform === platform) ? platform : null;
}
