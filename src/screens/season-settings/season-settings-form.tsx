import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PackageCostField } from '@/components/package-cost-field';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { SeatFields } from '@/components/seat-fields';
import { TeamLogo } from '@/components/team-logo';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { confirmAction } from '@/components/ui/confirm-sheet';
import { ListRow, RowContent } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/overlay-store';
import { SectionHeader } from '@/components/ui/section-header';
import { formatCount, formatSeasonYear, formatSeatList } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { formatAmountInput } from '@/domain/money';
import { parsePackageCost, type SeatDraft } from '@/domain/schedule/season-draft';
import { parseSeatList } from '@/domain/schedule/seat-list';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { playSaveHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppActions } from '@/store/app-context';

import { GameSettings } from './game-settings';
import { useSeatChange } from './use-seat-change';

interface SettingsDraft extends SeatDraft {
  packageCostText: string;
}

export function SeasonSettingsForm({ seasonData }: { seasonData: SeasonData }): ReactElement {
  const { season, team, events } = seasonData;
  const navigation = useNavigation<RootScreenProps<'SeasonSettings'>['navigation']>();
  const { deleteSeason } = useAppActions();
  const saveChanges = useSaveChanges();
  const changeSeats = useSeatChange(seasonData);
  // Only edited fields are held here, so that the others follow changes made on another phone.
  const [edits, setEdits] = useState<Partial<SettingsDraft>>({});
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const savedDraft: SettingsDraft = {
    section: season.section,
    row: season.row,
    seatsText: formatSeatList(season.seats),
    packageCostText: formatAmountInput(season.packageCostCents),
  };
  const draft = { ...savedDraft, ...edits };
  const disableDiscardGuard = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(savedDraft));
  const seasonYear = formatSeasonYear(season);

  function updateDraft(changes: Partial<SettingsDraft>): void {
    setEdits((current) => ({ ...current, ...changes }));
  }

  const save = useAsyncAction(async () => {
    const seatList = parseSeatList(draft.seatsText);
    const packageCost = parsePackageCost(draft.packageCostText);
    if (!seatList.isValid || !packageCost.isValid) return setIsErrorVisible(true);

    const hasNewSeats = formatSeatList(seatList.value) !== savedDraft.seatsText;
    if (hasNewSeats && !(await changeSeats(seatList.value))) return;
    const after = {
      ...season,
      section: draft.section.trim(),
      row: draft.row.trim(),
      packageCostCents: packageCost.value,
    };
    // Undo cannot bring a removed seat back, so a seat change does not offer it.
    const undoMessage = hasNewSeats ? undefined : 'Season saved';
    if (!(await saveChanges({ seasons: [{ before: season, after }] }, undoMessage))) return;
    if (hasNewSeats) {
      playSaveHaptic();
      showToast({ message: 'Seats updated' });
    }
    disableDiscardGuard();
    navigation.goBack();
  });

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete the ${seasonYear} ${team.shortName} season?`,
      message: `This deletes its ${formatCount(events.length, 'game')}, with every ticket, sale, shared link and reminder. It can’t be undone.`,
      confirmLabel: 'Delete season',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    disableDiscardGuard();
    navigation.popToTop();
    await deleteSeason(season.id);
    showToast({ message: 'Season deleted' });
  });

  return (
    <ScreenContainer
      header={<ScreenHeader title="Season Settings" />}
      footer={
        <Button label="Save" onPress={save.run} isLoading={save.isPending} className="flex-1" />
      }
    >
      <ScreenScrollView>
        <View className="flex-row items-center gap-3 py-1">
          <RowContent
            leading={<TeamLogo team={team} />}
            title={team.name}
            subtitle={`${season.league} · ${seasonYear}`}
          />
        </View>
        <SeatFields
          draft={draft}
          onChange={updateDraft}
          isErrorVisible={isErrorVisible}
          onInvalid={() => setIsErrorVisible(true)}
        />
        <PackageCostField
          value={draft.packageCostText}
          onChangeText={(packageCostText) => updateDraft({ packageCostText })}
          isErrorVisible={isErrorVisible}
        />
        <SectionHeader title="Games" isSubtle />
        <GameSettings seasonData={seasonData} />
        <RowGroup>
          <ListRow
            icon="trash"
            tone="error"
            title="Delete season"
            trailing={null}
            onPress={deletion.run}
          />
        </RowGroup>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
