import type { components } from '@/lib/api/schema';

import type { League, PackageScope, Team } from '../models';
import { parseAmountCents } from '../money';
import type { ParseResult } from '../parse-result';
import { parseSeatList } from './seat-list';

export type NewSeason = components['schemas']['NewSeason'];

export interface SeatDraft {
  section: string;
  row: string;
  seatsText: string;
}

/** What the holder has entered about a package, with text as typed. */
export interface SeasonDraft extends SeatDraft {
  packageCostText: string;
  faceValueText: string;
  packageScope: PackageScope | null;
  includesPreseason: boolean;
}

export const EMPTY_SEASON_DRAFT: SeasonDraft = {
  section: '',
  row: '',
  seatsText: '',
  packageCostText: '',
  faceValueText: '',
  packageScope: null,
  includesPreseason: false,
};

export function hasPreseason(league: League): boolean {
  return league !== 'NCAAB' && league !== 'NCAAF';
}

export function parsePackageCost(text: string): ParseResult<number> {
  const result = parseAmountCents(text);
  if (!result.isValid) return result;
  return result.value === null
    ? { isValid: false, message: 'Enter what you paid for the package, or 0.' }
    : { isValid: true, value: result.value };
}

/** Returns the season to create, or null while a field of `draft` is missing or invalid. */
export function buildNewSeason(team: Team, year: number, draft: SeasonDraft): NewSeason | null {
  const seats = parseSeatList(draft.seatsText);
  const packageCost = parsePackageCost(draft.packageCostText);
  const faceValue = parseAmountCents(draft.faceValueText);
  if (!seats.isValid || !packageCost.isValid || !faceValue.isValid || !draft.packageScope) {
    return null;
  }
  return {
    teamId: team.id,
    year,
    section: draft.section.trim(),
    row: draft.row.trim(),
    seats: seats.value,
    packageCostCents: packageCost.value,
    faceValueCents: faceValue.value,
    packageScope: draft.packageScope,
    includesPreseason: draft.includesPreseason && hasPreseason(team.league),
  };
}
