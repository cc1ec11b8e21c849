import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PackageCostField } from '@/components/price-fields';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { SeatFields } from '@/components/seat-fields';
import { TeamLogo } from '@/components/team-logo';
import { Button } from '@/components/ui/button';
import { RowContent } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/overlay-store';
import { SectionHeader } from '@/components/ui/section-header';
import { formatSeasonYear, formatSeatList } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { formatAmountInput } from '@/domain/money';
import { getParseError } from '@/domain/parse-result';
import { parsePackageCost, type SeatDraft } from '@/domain/schedule/season-draft';
import { parseSeatList } from '@/domain/schedule/seat-list';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { playSaveHaptic } from '@/lib/haptics';

import { DeleteSeasonRow } from './delete-season-row';
import { GameSettings } from './game-settings';
import { useSeatChange } from './use-seat-change';

interface SettingsDraft extends SeatDraft {
  packageCostText: string;
}

export function SeasonSettingsForm({ seasonData }: { seasonData: SeasonData }): ReactElement {
  const { season, team } = seasonData;
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const changeSeats = useSeatChange(seasonData);
  // Only edited fields are held here, so that the others follow changes made on another phone.
  const [edits, setEdits] = useState<Partial<SettingsDraft>>({});
  const savedDraft: SettingsDraft = {
    section: season.section,
    row: season.row,
    seatsText: formatSeatList(season.seats),
    packageCostText: formatAmountInput(season.packageCostCents),
  };
  const draft = { ...savedDraft, ...edits };
  const disableDiscardGuard = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(savedDraft));
  const seatList = parseSeatList(draft.seatsText);
  const packageCost = parsePackageCost(draft.packageCostText);
  const form = useFormSubmit({
    seats: getParseError(seatList),
    packageCost: getParseError(packageCost),
  });

  function updateDraft(changes: Partial<SettingsDraft>): void {
    setEdits((current) => ({ ...current, ...changes }));
  }

  async function saveSeason(): Promise<void> {
    if (!seatList.isValid || !packageCost.isValid) return;

    const hasNewSeats = formatSeatList(seatList.value) !== savedDraft.seatsText;
    if (hasNewSeats && !(await changeSeats(seatList.value))) return;
    const after = {
      ...season,
      section: draft.section.trim(),
      row: draft.row.trim(),
      packageCostCents: packageCost.value,
    };
    // Undo cannot bring a removed seat back, so a seat change does not offer it.
    const undoMessage = hasNewSeats ? undefined : 'Season saved.';
    if (!(await saveChanges({ seasons: [{ before: season, after }] }, undoMessage))) return;
    if (hasNewSeats) {
      playSaveHaptic();
      showToast({ message: 'Seats updated.' });
    }
    disableDiscardGuard();
    navigation.goBack();
  }

  return (
    <ScreenContainer
      header={<ScreenHeader title="Season Settings" />}
      footer={
        <Button
          label="Save"
          onPress={() => form.submitForm(saveSeason)}
          isLoading={form.isSubmitting}
          className="flex-1"
        />
      }
    >
      <ScreenScrollView>
        <View className="flex-row items-center gap-3 py-1">
          <RowContent
            leading={<TeamLogo team={team} />}
            title={team.name}
            subtitle={`${season.league} · ${formatSeasonYear(season)}`}
          />
        </View>
        <SeatFields draft={draft} onChange={updateDraft} form={form} />
        <PackageCostField
          value={draft.packageCostText}
          onChangeText={(packageCostText) => updateDraft({ packageCostText })}
          {...form.bindField('packageCost')}
        />
        <SectionHeader title="Games" isSubtle />
        <GameSettings seasonData={seasonData} />
        <DeleteSeasonRow seasonData={seasonData} onConfirm={disableDiscardGuard} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
