import type { ReactElement } from 'react';

import { ScreenScrollView } from '@/components/screen-container';
import { SeatFields } from '@/components/seat-fields';
import { Button } from '@/components/ui/button';
import { formatSeasonYear } from '@/domain/labels';
import type { Team } from '@/domain/models';
import { getParseError } from '@/domain/parse-result';
import type { SeatDraft } from '@/domain/schedule/season-draft';
import { parseSeatList } from '@/domain/schedule/seat-list';
import { useFormSubmit } from '@/hooks/use-form-submit';

import { StepHeading, WizardStep } from './wizard-step';

interface SeatsStepProps {
  team: Team;
  year: number;
  draft: SeatDraft;
  onChange: (changes: Partial<SeatDraft>) => void;
  onNext: () => void;
}

export function SeatsStep({ team, year, draft, onChange, onNext }: SeatsStepProps): ReactElement {
  const form = useFormSubmit({ seats: getParseError(parseSeatList(draft.seatsText)) });
  const submitSeats = (): void => form.submitForm(onNext);
  const parts = [team.shortName, formatSeasonYear({ league: team.league, year })];

  return (
    <WizardStep
      stepNumber={4}
      footer={<Button label="Next" onPress={submitSeats} className="flex-1" />}
    >
      <ScreenScrollView>
        <StepHeading title="Where do you sit?" summary={{ team, parts }} />
        <SeatFields
          draft={draft}
          onChange={onChange}
          form={form}
          autoFocus={draft.seatsText === ''}
          onSubmit={submitSeats}
        />
      </ScreenScrollView>
    </WizardStep>
  );
}
