import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { formatCount } from '@/domain/labels';

import type { EventListView } from './use-event-list-view';

interface NoEventsStateProps {
  seasonId: string;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function NoEventsState({
  seasonId,
  isRefreshing,
  onRefresh,
}: NoEventsStateProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar"
      title="No games yet"
      message="Add your games one by one, or load the team’s schedule."
    >
      <Button
        label="Add game"
        icon="add"
        onPress={() => navigation.navigate('EventEditor', { seasonId })}
      />
      <Button
        label="Import schedule"
        variant="secondary"
        isLoading={isRefreshing}
        onPress={onRefresh}
      />
    </EmptyState>
  );
}

/** Shown when the season has events, but none in the current period that passes the filters. */
export function NoVisibleEventsState({ view }: { view: EventListView }): ReactElement {
  const { period, filters } = view;
  const otherPeriod = period === 'upcoming' ? 'past' : 'upcoming';
  const otherEventCount = view.eventsByPeriod[otherPeriod].length;
  const hasFilters = filters.length > 0;
  const periodMessage =
    period === 'upcoming' ? 'Every game has been played.' : 'Games move here once they start.';

  return (
    <EmptyState
      icon={hasFilters ? 'funnel' : 'calendar'}
      title={hasFilters ? 'No games match' : `No ${period} games`}
      message={hasFilters ? `No ${period} game has a ticket like that.` : periodMessage}
    >
      {otherEventCount > 0 && (
        <Button
          label={`Show ${formatCount(otherEventCount, `${otherPeriod} game`)}`}
          variant="secondary"
          onPress={() => view.setPeriod(otherPeriod)}
        />
      )}
      {hasFilters && (
        <Button label="Clear filters" variant="secondary" onPress={() => view.setFilters([])} />
      )}
    </EmptyState>
  );
}
