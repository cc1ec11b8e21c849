import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { confirmDiscard } from '@/components/ui/confirm-sheet';
import type { League, Team } from '@/domain/models';
import { EMPTY_SEASON_DRAFT, type SeasonDraft } from '@/domain/schedule/season-draft';
import { getCurrentSeasonYear } from '@/domain/schedule/season-years';
import { useLeagueTeams } from '@/hooks/use-league-teams';
import { playSaveHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState, usePlatformAdapters } from '@/store/app-context';
import { selectSeasonData } from '@/store/selectors';

import { LeagueStep } from './league-step';
import { PackageStep } from './package-step';
import { SeatsStep } from './seats-step';
import { SubmissionStatus } from './submission-status';
import { TeamStep } from './team-step';
import { useSeasonSubmission } from './use-season-submission';
import { YearStep } from './year-step';

/** A step, with the answers that it depends on. */
type Step =
  | { name: 'league' }
  | { name: 'team'; league: League }
  | { name: 'year' | 'seats' | 'package'; league: League; team: Team; year: number };

function getPreviousStep(step: Step): Step {
  switch (step.name) {
    case 'package':
      return { ...step, name: 'seats' };
    case 'seats':
      return { ...step, name: 'year' };
    case 'year':
      return { name: 'team', league: step.league };
    default:
      return { name: 'league' };
  }
}

export function AddSeasonScreen({ navigation }: RootScreenProps<'AddSeason'>): ReactElement {
  const [seasonId] = useState(usePlatformAdapters().generateId);
  const [step, setStep] = useState<Step>({ name: 'league' });
  const [draft, setDraft] = useState(EMPTY_SEASON_DRAFT);
  const leagueTeams = useLeagueTeams(step.name === 'league' ? null : step.league);
  const { submission, submitSeason, clearSubmission } = useSeasonSubmission(seasonId);
  const season = useAppState((state) => selectSeasonData(state, seasonId)?.season);

  // Watching the store also covers an import whose reply was lost: the season arrives by sync.
  useEffect(() => {
    if (season === undefined) return;
    playSaveHaptic();
    navigation.replace('SeasonHome', { seasonId: season.id });
    if (season.packageScope === 'selected' && season.importedAt !== null) {
      navigation.navigate('PackageEventSelector', { seasonId: season.id });
    }
  }, [navigation, season]);

  // The header's button, Android's back button and a swipe all go back one step.
  const hasAnswers = step.name !== 'league' || draft !== EMPTY_SEASON_DRAFT;
  usePreventRemove(hasAnswers, async ({ data }) => {
    if (data.action.type === 'REPLACE') navigation.dispatch(data.action);
    else if (submission) clearSubmission();
    else if (step.name !== 'league') setStep(getPreviousStep(step));
    else if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const selectTeam = useCallback((team: Team) => {
    const { league } = team;
    setStep({ name: 'year', league, team, year: getCurrentSeasonYear(league, new Date()) });
  }, []);

  function updateDraft(changes: Partial<SeasonDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  if (step.name === 'league') {
    return <LeagueStep onSelect={(league) => setStep({ name: 'team', league })} />;
  }
  if (step.name === 'team') return <TeamStep leagueTeams={leagueTeams} onSelect={selectTeam} />;

  const { team, year } = step;
  if (submission) {
    return (
      <SubmissionStatus
        team={team}
        submission={submission}
        onSubmit={(options) => submitSeason(submission.season, options)}
      />
    );
  }
  if (step.name === 'year') {
    return (
      <YearStep
        team={team}
        selectedYear={year}
        onSelect={(selectedYear) => setStep({ ...step, year: selectedYear })}
        onNext={() => setStep({ ...step, name: 'seats' })}
      />
    );
  }
  const formProps = { team, year, draft, onChange: updateDraft };
  return step.name === 'seats' ? (
    <SeatsStep {...formProps} onNext={() => setStep({ ...step, name: 'package' })} />
  ) : (
    <PackageStep
      {...formProps}
      onSubmit={(newSeason) => submitSeason(newSeason, { isManual: false })}
    />
  );
}
