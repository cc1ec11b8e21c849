import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/card';
import { confirmAction } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/overlay-store';
import { formatCount, formatSeasonYear } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppActions } from '@/store/app-context';

interface DeleteSeasonRowProps {
  seasonData: SeasonData;
  /** Runs before the season's screens close. */
  onConfirm: () => void;
}

export function DeleteSeasonRow({
  seasonData: { season, team, events },
  onConfirm,
}: DeleteSeasonRowProps): ReactElement {
  const navigation = useNavigation();
  const { deleteSeason } = useAppActions();

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete the ${formatSeasonYear(season)} ${team.shortName} season?`,
      message: `This deletes its ${formatCount(events.length, 'game')}, with every ticket, sale, shared link and reminder. It can’t be undone.`,
      confirmLabel: 'Delete season',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm();
    navigation.dispatch(StackActions.popToTop());
    await deleteSeason(season.id);
    showToast({ message: 'Season deleted.' });
  });

  return (
    <RowGroup>
      <ListRow
        icon="trash"
        tone="error"
        title="Delete season"
        trailing={null}
        onPress={deletion.run}
      />
    </RowGroup>
  );
}
