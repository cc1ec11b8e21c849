import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ScreenScrollView } from '@/components/screen-container';
import { TeamLogo } from '@/components/team-logo';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import { formatSeasonYear } from '@/domain/labels';
import type { Team } from '@/domain/models';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { getErrorCode, getErrorMessage } from '@/lib/api/api-error';

import type { Submission, SubmissionFailure } from './use-season-submission';
import { WizardStep } from './wizard-step';

interface FailureContent {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function isNotPublished({ error }: SubmissionFailure): boolean {
  return getErrorCode(error) === 'scheduleNotPublished';
}

function getFailureContent(
  failure: SubmissionFailure,
  isManual: boolean,
  seasonName: string,
): FailureContent {
  if (failure.wasOffline) {
    return {
      icon: 'cloud-offline',
      tone: 'warning',
      title: 'Connect to import schedule',
      message: 'You’re offline. Your answers are still here, so retry once you’re connected.',
    };
  }
  if (isNotPublished(failure)) {
    return {
      icon: 'calendar',
      tone: 'primary',
      title: 'Schedule not published yet',
      message: `The ${seasonName} schedule isn’t out. Add the games you know now, and refresh the season once it’s published.`,
    };
  }
  return {
    icon: 'alert-circle',
    tone: 'error',
    title: isManual ? 'Couldn’t add the season' : 'Couldn’t import the schedule',
    message: getErrorMessage(failure.error),
  };
}

type SubmitSeason = (options: { isManual: boolean }) => void;

interface FailureActionsProps {
  failure: SubmissionFailure;
  isManual: boolean;
  onSubmit: SubmitSeason;
}

function FailureActions({ failure, isManual, onSubmit }: FailureActionsProps): ReactElement {
  const retryProps = {
    label: 'Retry',
    icon: 'refresh',
    onPress: () => onSubmit({ isManual }),
  } as const;
  const manualProps = { label: 'Add games manually', onPress: () => onSubmit({ isManual: true }) };
  if (failure.wasOffline || isManual) return <Button {...retryProps} />;

  const [primaryProps, secondaryProps] = isNotPublished(failure)
    ? [manualProps, retryProps]
    : [retryProps, manualProps];
  return (
    <>
      <Button {...primaryProps} />
      <Button {...secondaryProps} variant="secondary" />
    </>
  );
}

interface SubmissionStatusProps {
  team: Team;
  submission: Submission;
  onSubmit: SubmitSeason;
}

/** The progress or the failure of the request that creates the season. */
export function SubmissionStatus({
  team,
  submission,
  onSubmit,
}: SubmissionStatusProps): ReactElement {
  const colors = useThemeColors();
  const { season, isManual, failure } = submission;
  const seasonName = `${formatSeasonYear({ league: team.league, year: season.year })} ${team.shortName}`;

  return (
    <WizardStep stepNumber={5}>
      <ScreenScrollView>
        <View aria-live="polite" className="grow">
          {failure ? (
            <EmptyState {...getFailureContent(failure, isManual, seasonName)}>
              <FailureActions failure={failure} isManual={isManual} onSubmit={onSubmit} />
            </EmptyState>
          ) : (
            <EmptyState
              illustration={<TeamLogo team={team} size={88} />}
              title={isManual ? 'Adding your season' : 'Importing the schedule'}
              message={
                isManual
                  ? `Setting up your ${seasonName} seats.`
                  : `Loading every ${seasonName} game, with a ticket for each seat.`
              }
            >
              <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
            </EmptyState>
          )}
        </View>
      </ScreenScrollView>
    </WizardStep>
  );
}
