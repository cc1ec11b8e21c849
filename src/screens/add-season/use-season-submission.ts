import { useState } from 'react';

import type { NewSeason } from '@/domain/schedule/season-draft';
import { createEmptySeason, importSchedule } from '@/lib/api/schedule';
import { useAppStore } from '@/store/app-context';

export interface SubmissionFailure {
  error: unknown;
  wasOffline: boolean;
}

export interface Submission {
  season: NewSeason;
  /** Whether the season is created with no games, for the holder to add them. */
  isManual: boolean;
  /** Null while the request is pending. */
  failure: SubmissionFailure | null;
}

interface SeasonSubmission {
  submission: Submission | null;
  submitSeason: (season: NewSeason, options: { isManual: boolean }) => Promise<void>;
  clearSubmission: () => void;
}

/** Every attempt uses `seasonId`, so a retry after a lost reply creates no second season. */
export function useSeasonSubmission(seasonId: string): SeasonSubmission {
  const { state, actions, apiClient } = useAppStore();
  const [submission, setSubmission] = useState<Submission | null>(null);

  async function submitSeason(
    season: NewSeason,
    { isManual }: { isManual: boolean },
  ): Promise<void> {
    const pendingSubmission = { season, isManual, failure: null };
    setSubmission(pendingSubmission);
    try {
      await (isManual ? createEmptySeason : importSchedule)(apiClient, seasonId, season);
      await actions.syncNow();
    } catch (error) {
      const failure = { error, wasOffline: !state.getState().isOnline };
      // The holder may have gone back, or submitted again, while the request was pending.
      setSubmission((current) =>
        current === pendingSubmission ? { ...current, failure } : current,
      );
    }
  }

  return { submission, submitSeason, clearSubmission: () => setSubmission(null) };
}
