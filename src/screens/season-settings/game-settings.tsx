import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/overlay-store';
import { ToggleRow } from '@/components/ui/toggle';
import { formatCount } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { hasPreseason } from '@/domain/schedule/season-draft';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { useScheduleRefresh } from '@/hooks/use-schedule-refresh';

export function GameSettings({
  seasonData: { season, events },
}: {
  seasonData: SeasonData;
}): ReactElement {
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const { isRefreshing, refreshSchedule } = useScheduleRefresh(season.id);
  const packageEventCount = events.filter((event) => event.purchaseType === 'package').length;
  const routeParams = { seasonId: season.id };

  async function changePreseason(includesPreseason: boolean): Promise<void> {
    if (isRefreshing) return showToast({ message: 'The schedule is still updating.' });
    const change = { before: season, after: { ...season, includesPreseason } };
    if (await saveChanges({ seasons: [change] })) refreshSchedule();
  }

  return (
    <RowGroup>
      <ListRow
        icon="list"
        title="My games"
        subtitle={`${packageEventCount} of ${formatCount(events.length, 'game')} in package`}
        onPress={() => navigation.navigate('PackageEventSelector', routeParams)}
      />
      {hasPreseason(season.league) && (
        <ToggleRow
          icon="calendar"
          title="Preseason too"
          subtitle={isRefreshing ? 'Updating the schedule…' : 'Games with records always stay'}
          isOn={season.includesPreseason}
          onChange={changePreseason}
        />
      )}
      <ListRow
        icon="document-text"
        title="Import a spreadsheet"
        subtitle="Bring in sales from a CSV file"
        onPress={() => navigation.navigate('SpreadsheetImport', routeParams)}
      />
    </RowGroup>
  );
}
