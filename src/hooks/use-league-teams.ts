import { useEffect, useState } from 'react';

import type { League, Team } from '@/domain/models';
import { fetchTeams } from '@/lib/api/schedule';
import { useApiClient, useAppState } from '@/store/app-context';

export interface LeagueTeams {
  /** Undefined while loading and after a failure. */
  teams?: readonly Team[];
  error?: unknown;
  retry: () => void;
}

/** Loads the catalog of `league`, and tries again when the connection returns. */
export function useLeagueTeams(league: League | null): LeagueTeams {
  const apiClient = useApiClient();
  const isOnline = useAppState((state) => state.isOnline);
  const [teamsByLeague, setTeamsByLeague] = useState<Partial<Record<League, Team[]>>>({});
  const [failure, setFailure] = useState<{ league: League; error: unknown } | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const teams = league === null ? undefined : teamsByLeague[league];

  useEffect(() => {
    if (league === null || teams !== undefined) return;
    fetchTeams(apiClient, league).then(
      (fetchedTeams) => setTeamsByLeague((current) => ({ ...current, [league]: fetchedTeams })),
      (error: unknown) => setFailure({ league, error }),
    );
  }, [apiClient, league, teams, isOnline, attemptCount]);

  function retry(): void {
    setFailure(null);
    setAttemptCount(attemptCount + 1);
  }

  return { teams, error: !teams && failure?.league === league ? failure.error : undefined, retry };
}
