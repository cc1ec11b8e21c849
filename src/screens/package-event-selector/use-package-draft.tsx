import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { openSheet, showToast } from '@/components/ui/overlay-store';
import { formatMonthDay } from '@/domain/date-format';
import { getEventStart } from '@/domain/event-time';
import type { EventWithTickets } from '@/domain/models';
import {
  buildPackageChanges,
  type PackageEventEdit,
  getFaceValueError,
  type PackageDraft,
  updatePackageDraft,
} from '@/domain/seasons/package-draft';
import {
  applySelectionPreset,
  listPriceGroups,
  type SelectionPreset,
} from '@/domain/seasons/package-presets';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { useAppState } from '@/store/app-context';

import { type PriceTier, PriceTierForm } from './price-tier-form';

export interface PackageDraftEditor {
  draft: PackageDraft;
  /** The reference is stable. */
  editEvent: (event: EventWithTickets, edit: PackageEventEdit) => void;
  applyPreset: (preset: SelectionPreset, targetEvents: readonly EventWithTickets[]) => void;
  openPriceTierForm: () => Promise<void>;
  /** Saves and leaves the screen, unless a face value is invalid. */
  saveDraft: () => Promise<void>;
}

export function usePackageDraft(events: readonly EventWithTickets[]): PackageDraftEditor {
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const teamsById = useAppState((state) => state.data.teamsById);
  const [draft, setDraft] = useState<PackageDraft>({});
  const changeSet = buildPackageChanges(events, draft);
  const hasChanges = changeSet.events.length > 0 || changeSet.tickets.length > 0;
  const invalidEvent = events.find((event) => getFaceValueError(event, draft[event.id]) !== null);
  const disableDiscardGuard = useDiscardGuard(hasChanges || invalidEvent !== undefined);

  const editEvent = useCallback((event: EventWithTickets, edit: PackageEventEdit) => {
    setDraft((previousDraft) => updatePackageDraft(previousDraft, [event], () => edit));
  }, []);

  async function openPriceTierForm(): Promise<void> {
    const tier = await openSheet<PriceTier>((close) => (
      <PriceTierForm {...listPriceGroups(events, draft, teamsById)} onSubmit={close} />
    ));
    if (!tier) return;
    const { faceValueText } = tier;
    setDraft(updatePackageDraft(draft, tier.events, () => ({ faceValueText })));
  }

  const save = useAsyncAction(async () => {
    if (invalidEvent) {
      const date = formatMonthDay(getEventStart(invalidEvent));
      showToast({ message: `Check the face value for ${date}.`, isError: true });
      return;
    }
    if (hasChanges && !(await saveChanges(changeSet, 'My games saved.'))) return;
    disableDiscardGuard();
    navigation.goBack();
  });

  return {
    draft,
    editEvent,
    applyPreset: (preset, targetEvents) =>
      setDraft(applySelectionPreset(draft, targetEvents, preset)),
    openPriceTierForm,
    saveDraft: save.run,
  };
}
