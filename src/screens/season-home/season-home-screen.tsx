import { type ReactElement, useState } from 'react';

import { MissingRecordScreen } from '@/components/missing-record-screen';
import { ScreenContainer } from '@/components/screen-container';
import type { SeasonData } from '@/domain/models';
import { useScheduleRefresh } from '@/hooks/use-schedule-refresh';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectSeasonData } from '@/store/selectors';

import { EventList } from './event-list';
import { SeasonHomeHeader } from './season-home-header';
import { SelectionActions, SelectionHeader } from './selection-controls';
import { useEventListView } from './use-event-list-view';
import { useEventSelection } from './use-event-selection';

function SeasonHome({ seasonData }: { seasonData: SeasonData }): ReactElement {
  const scheduleRefresh = useScheduleRefresh(seasonData.season.id);
  const view = useEventListView(seasonData.events);
  const selection = useEventSelection(seasonData.events);
  const [isSummaryCollapsed, setIsSummaryCollapsed] = useState(false);

  return (
    <ScreenContainer
      header={
        selection.isActive ? (
          <SelectionHeader selection={selection} visibleEvents={view.visibleEvents} />
        ) : (
          <SeasonHomeHeader
            seasonData={seasonData}
            isSummaryCollapsed={isSummaryCollapsed}
            isRefreshing={scheduleRefresh.isRefreshing}
            onSelect={selection.start}
            onRefresh={scheduleRefresh.refreshSchedule}
          />
        )
      }
      footer={selection.isActive && <SelectionActions selection={selection} />}
    >
      <EventList
        seasonData={seasonData}
        view={view}
        selection={selection}
        isRefreshing={scheduleRefresh.isRefreshing}
        onRefresh={scheduleRefresh.refreshSchedule}
        onSummaryCollapsedChange={setIsSummaryCollapsed}
      />
    </ScreenContainer>
  );
}

export function SeasonHomeScreen({ route }: RootScreenProps<'SeasonHome'>): ReactElement {
  const seasonData = useAppState((state) => selectSeasonData(state, route.params.seasonId));
  if (!seasonData) return <MissingRecordScreen recordName="season" />;
  return <SeasonHome key={seasonData.season.id} seasonData={seasonData} />;
}
