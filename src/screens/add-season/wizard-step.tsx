import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DetailLine } from '@/components/detail-line';
import { ScreenContainer } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { TeamLogo } from '@/components/team-logo';
import { AppText } from '@/components/ui/app-text';
import type { Team } from '@/domain/models';
import { mergeClassNames } from '@/lib/class-names';

const STEP_NUMBERS = [1, 2, 3, 4, 5] as const;

interface WizardStepProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  children: ReactNode;
  footer?: ReactNode;
}

/** The frame of a step: the header, the progress segments and the footer. */
export function WizardStep({ stepNumber, children, footer }: WizardStepProps): ReactElement {
  const header = (
    <>
      <ScreenHeader
        title="Add Season"
        isClosable={stepNumber === 1}
        actions={
          <AppText variant="secondary" color="muted">
            {stepNumber} of {STEP_NUMBERS.length}
          </AppText>
        }
      />
      <View aria-hidden className="flex-row gap-1 px-4 pb-4">
        {STEP_NUMBERS.map((segmentNumber) => (
          <View
            key={segmentNumber}
            className={mergeClassNames(
              'h-1 flex-1 rounded-full',
              segmentNumber <= stepNumber ? 'bg-primary' : 'bg-border',
            )}
          />
        ))}
      </View>
    </>
  );
  return (
    <ScreenContainer header={header} footer={footer}>
      {children}
    </ScreenContainer>
  );
}

interface StepHeadingProps {
  title: string;
  /** The team and the answers of the earlier steps. */
  summary?: { team: Team; parts: string[] };
}

export function StepHeading({ title, summary }: StepHeadingProps): ReactElement {
  return (
    <View className="gap-2.5">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {summary && (
        <View className="flex-row items-center gap-3">
          <TeamLogo team={summary.team} size={30} />
          <View className="flex-1">
            <DetailLine parts={summary.parts} color="muted" />
          </View>
        </View>
      )}
    </View>
  );
}
