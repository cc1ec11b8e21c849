import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { PackageCostField, PriceField } from '@/components/price-fields';
import { ScreenScrollView } from '@/components/screen-container';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import type { RowContentProps } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { ToggleRow } from '@/components/ui/toggle';
import { getAmountError } from '@/domain/draft-fields';
import { formatSeasonYear, formatSeatLocation } from '@/domain/labels';
import type { PackageScope, Team } from '@/domain/models';
import { getParseError } from '@/domain/parse-result';
import {
  buildNewSeason,
  hasPreseason,
  type NewSeason,
  parsePackageCost,
  type SeasonDraft,
} from '@/domain/schedule/season-draft';
import { parseSeatList } from '@/domain/schedule/seat-list';
import { useFormSubmit } from '@/hooks/use-form-submit';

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
  draft: SeasonDraft;
  onChange: (changes: Partial<SeasonDraft>) => void;
  onSubmit: (season: NewSeason) => void;
}

function listSummaryParts(
  team: Team,
  year: number,
  { section, row, seatsText }: SeasonDraft,
): string[] {
  const seatList = parseSeatList(seatsText);
  const seats = seatList.isValid ? seatList.value : [];
  const location = formatSeatLocation({ section: section.trim(), row: row.trim(), seats });
  return [team.shortName, formatSeasonYear({ league: team.league, year }), location];
}

export function PackageStep({
  team,
  year,
  draft,
  onChange,
  onSubmit,
}: PackageStepProps): ReactElement {
  const { bindField, submitForm } = useFormSubmit({
    packageCost: getParseError(parsePackageCost(draft.packageCostText)),
    faceValue: getAmountError(draft.faceValueText),
    scope: draft.packageScope === null ? 'Pick one of these.' : undefined,
  });

  function submitPackage(): void {
    // The keyboard would cover the scope options and their error.
    Keyboard.dismiss();
    submitForm(() => {
      const season = buildNewSeason(team, year, draft);
      if (season) onSubmit(season);
    });
  }

  return (
    <WizardStep
      stepNumber={5}
      footer={<Button label="Import schedule" onPress={submitPackage} className="flex-1" />}
    >
      <ScreenScrollView>
        <StepHeading
          title="What did you pay?"
          summary={{ team, parts: listSummaryParts(team, year, draft) }}
        />
        <PackageCostField
          value={draft.packageCostText}
          onChangeText={(packageCostText) => onChange({ packageCostText })}
          {...bindField('packageCost')}
        />
        <PriceField
          label="Face value per seat, per game (optional)"
          value={draft.faceValueText}
          onChangeText={(faceValueText) => onChange({ faceValueText })}
          {...bindField('faceValue')}
        />
        <View className="mt-1 gap-1.5">
          {/* The error is above the options, where a small screen shows it without scrolling. */}
          <FormField label={SCOPE_LABEL} error={bindField('scope').error}>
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
