import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { PackageCostField } from '@/components/package-cost-field';
import { ScreenScrollView } from '@/components/screen-container';
import { AmountField } from '@/components/ui/amount-field';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import type { RowContentProps } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { ToggleRow } from '@/components/ui/toggle';
import { formatSeasonYear, formatSeatLocation } from '@/domain/labels';
import type { PackageScope, Team } from '@/domain/models';
import { parseAmountCents } from '@/domain/money';
import { getParseError } from '@/domain/parse-result';
import {
  buildNewSeason,
  hasPreseason,
  type NewSeason,
  type PackageDraft,
} from '@/domain/schedule/season-draft';
import { parseSeatList } from '@/domain/schedule/seat-list';

import { StepHeading, WizardStep } from './wizard-step';

const SCOPE_LABEL = 'Which games does it cover?';
const SCOPE_OPTIONS: (RowContentProps & { scope: PackageScope })[] = [
  { scope: 'home', icon: 'home', title: 'Home games', subtitle: 'Most packages. Adjust it later.' },
  {
    scope: 'selected',
    icon: 'list',
    title: 'Some home games',
    subtitle: 'A half season or a smaller plan.',
  },
  { scope: 'all', icon: 'airplane', title: 'Every game', subtitle: 'Home and away.' },
];

interface PackageStepProps {
  team: Team;
  year: number;
  draft: PackageDraft;
  onChange: (changes: Partial<PackageDraft>) => void;
  onSubmit: (season: NewSeason) => void;
}

function formatSummary(
  team: Team,
  year: number,
  { section, row, seatsText }: PackageDraft,
): string {
  const seatList = parseSeatList(seatsText);
  const seats = seatList.isValid ? seatList.value : [];
  const location = formatSeatLocation({ section: section.trim(), row: row.trim(), seats });
  return `${team.shortName} · ${formatSeasonYear({ league: team.league, year })} · ${location}`;
}

export function PackageStep({
  team,
  year,
  draft,
  onChange,
  onSubmit,
}: PackageStepProps): ReactElement {
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const isScopeErrorVisible = isErrorVisible && draft.packageScope === null;

  function submitPackage(): void {
    Keyboard.dismiss();
    const season = buildNewSeason(team, year, draft);
    if (season) onSubmit(season);
    else setIsErrorVisible(true);
  }

  return (
    <WizardStep
      stepNumber={5}
      footer={<Button label="Import schedule" onPress={submitPackage} className="flex-1" />}
    >
      <ScreenScrollView>
        <StepHeading
          title="What did you pay?"
          summary={{ team, text: formatSummary(team, year, draft) }}
        />
        <PackageCostField
          value={draft.packageCostText}
          onChangeText={(packageCostText) => onChange({ packageCostText })}
          isErrorVisible={isErrorVisible}
        />
        <AmountField
          label="Face value per seat, per game (optional)"
          error={isErrorVisible ? getParseError(parseAmountCents(draft.faceValueText)) : null}
          value={draft.faceValueText}
          onChangeText={(faceValueText) => onChange({ faceValueText })}
        />
        <View className="mt-1 gap-1.5">
          {/* The error is above the options, where a small screen shows it without scrolling. */}
          <FormField label={SCOPE_LABEL} error={isScopeErrorVisible ? 'Pick one of these.' : null}>
            {null}
          </FormField>
          <View role="radiogroup" aria-label={SCOPE_LABEL} className="gap-2.5">
            {SCOPE_OPTIONS.map(({ scope, ...contentProps }) => (
              <OptionRow
                key={scope}
                {...contentProps}
                isCard
                isSelected={scope === draft.packageScope}
                onPress={() => onChange({ packageScope: scope })}
              />
            ))}
          </View>
        </View>
        {hasPreseason(team.league) && (
          <RowGroup>
            <ToggleRow
              title="Preseason too"
              isOn={draft.includesPreseason}
              onChange={(includesPreseason) => onChange({ includesPreseason })}
            />
          </RowGroup>
        )}
      </ScreenScrollView>
    </WizardStep>
  );
}
