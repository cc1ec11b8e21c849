import { type ReactElement, useState } from 'react';

import { ScreenScrollView } from '@/components/screen-container';
import { SeatFields } from '@/components/seat-fields';
import { Button } from '@/components/ui/button';
import { formatSeasonYear } from '@/domain/labels';
import type { Team } from '@/domain/models';
import type { SeatDraft } from '@/domain/schedule/season-draft';
import { parseSeatList } from '@/domain/schedule/seat-list';

import { StepHeading, WizardStep } from './wizard-step';

interface SeatsStepProps {
  team: Team;
  year: number;
  draft: SeatDraft;
  onChange: (changes: Partial<SeatDraft>) => void;
  onNext: () => void;
}

export function SeatsStep({ team, year, draft, onChange, onNext }: SeatsStepProps): ReactElement {
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const text = `${team.shortName} · ${formatSeasonYear({ league: team.league, year })}`;

  function submitSeats(): void {
    if (parseSeatList(draft.seatsText).isValid) onNext();
    else setIsErrorVisible(true);
  }

  return (
    <WizardStep
      stepNumber={4}
      footer={<Button label="Next" onPress={submitSeats} className="flex-1" />}
    >
      <ScreenScrollView>
        <StepHeading title="Where do you sit?" summary={{ team, text }} />
        <SeatFields
          draft={draft}
          onChange={onChange}
          isErrorVisible={isErrorVisible}
          onInvalid={() => setIsErrorVisible(true)}
          onSubmit={submitSeats}
        />
      </ScreenScrollView>
    </WizardStep>
  );
}
