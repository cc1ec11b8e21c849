import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/screen-container';
import { Button } from '@/components/ui/button';
import { OptionRow } from '@/components/ui/option-row';
import { formatSeasonYear } from '@/domain/labels';
import type { Team } from '@/domain/models';
import { listSeasonYearOptions, type SeasonPhase } from '@/domain/schedule/season-years';
import { useNow } from '@/hooks/use-now';

import { StepHeading, WizardStep } from './wizard-step';

const PHASE_LABELS: Record<SeasonPhase, string> = {
  finished: 'Finished',
  inProgress: 'In progress',
  next: 'Next to start',
  later: 'Its schedule may not be out yet',
};

interface YearStepProps {
  team: Team;
  selectedYear: number;
  onSelect: (year: number) => void;
  onNext: () => void;
}

export function YearStep({ team, selectedYear, onSelect, onNext }: YearStepProps): ReactElement {
  const options = listSeasonYearOptions(team.league, useNow());
  return (
    <WizardStep stepNumber={3} footer={<Button label="Next" onPress={onNext} className="flex-1" />}>
      <ScreenScrollView>
        <StepHeading title="Which season?" summary={{ team, parts: [team.name] }} />
        <View role="radiogroup" aria-label="Season" className="gap-3">
          {options.map(({ year, phase }) => (
            <OptionRow
              key={year}
              isCard
              icon="calendar"
              title={formatSeasonYear({ league: team.league, year })}
              subtitle={PHASE_LABELS[phase]}
              isSelected={year === selectedYear}
              onPress={() => onSelect(year)}
            />
          ))}
        </View>
      </ScreenScrollView>
    </WizardStep>
  );
}
