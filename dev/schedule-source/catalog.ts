import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import type { League } from '@/domain/models';

export interface CatalogTeam {
  /** League and source id, such as `MLB-10`. */
  id: string;
  league: League;
  sourceId: string;
  name: string;
  shortName: string;
  abbreviation: string;
}

type CatalogRow = { league: League } & Record<
  'source_id' | 'name' | 'short_name' | 'abbreviation',
  string
>;

const catalogCsv = readFileSync(path.join(__dirname, '../../server/data/teams.csv'), 'utf8');

export const CATALOG_TEAMS: CatalogTeam[] = Papa.parse<CatalogRow>(catalogCsv, {
  header: true,
  skipEmptyLines: true,
}).data.map((row) => ({
  id: `${row.league}-${row.source_id}`,
  league: row.league,
  sourceId: row.source_id,
  name: row.name,
  shortName: row.short_name,
  abbreviation: row.abbreviation,
}));

export function findTeam(teamId: string): CatalogTeam | undefined {
  return CATALOG_TEAMS.find((team) => team.id === teamId);
}
