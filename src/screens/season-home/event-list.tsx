import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';

import type { EventWithTickets, SeasonData } from '@/domain/models';
import { buildMonthListItems, type MonthListItem } from '@/domain/seasons/event-list';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { NoEventsState, NoVisibleEventsState } from './empty-states';
import { EventListControls } from './event-list-controls';
import { estimateRowHeight, EventRow } from './event-row';
import { SeasonSummary } from './season-summary';
import type { EventListView } from './use-event-list-view';
import type { EventSelection } from './use-event-selection';

/** The scroll offset at which the summary card's headline figure leaves the screen. */
const COLLAPSE_OFFSET = 130;
/** The height that is left for rows below the summary, on a tall phone. */
const FIRST_SCREEN_HEIGHT = 400;
/** In screen heights. The default of 21 would mount a whole baseball season. */
const RENDER_WINDOW_SIZE = 5;

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 24 } });

/** Counts the items that fill the first screen. The section header is one of them. */
function countInitialItems(events: readonly EventWithTickets[]): number {
  let height = 0;
  const lastIndex = events.findIndex((event) => {
    height += estimateRowHeight(event);
    return height >= FIRST_SCREEN_HEIGHT;
  });
  // When all rows fit, the section footer, which holds the empty state, is rendered too.
  return (lastIndex === -1 ? events.length : lastIndex) + 2;
}

interface EventListProps {
  seasonData: SeasonData;
  view: EventListView;
  selection: EventSelection;
  isRefreshing: boolean;
  onRefresh: () => void;
  onSummaryCollapsedChange: (isCollapsed: boolean) => void;
}

/** The summary card scrolls away; the controls are the header of the only section, so they stick. */
export function EventList({
  seasonData,
  view,
  selection,
  isRefreshing,
  onRefresh,
  onSummaryCollapsedChange,
}: EventListProps): ReactElement {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const listRef = useRef<SectionList<MonthListItem>>(null);
  const scrollOffsetRef = useRef(0);
  const summaryHeightRef = useRef(0);
  const hasEvents = seasonData.events.length > 0;
  const sections = useMemo(
    () => (hasEvents ? [{ data: buildMonthListItems(view.visibleEvents) }] : []),
    [hasEvents, view.visibleEvents],
  );
  const openEvent = useCallback(
    (eventId: string) => navigation.navigate('EventDetail', { eventId }),
    [navigation],
  );

  // A different list starts at its first row, without expanding a collapsed summary.
  useEffect(() => {
    if (scrollOffsetRef.current <= summaryHeightRef.current) return;
    listRef.current
      ?.getScrollResponder()
      ?.scrollTo({ y: summaryHeightRef.current, animated: false });
  }, [view.period, view.filters]);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={({ event }) => event.id}
      initialNumToRender={countInitialItems(view.visibleEvents)}
      windowSize={RENDER_WINDOW_SIZE}
      stickySectionHeadersEnabled
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
        onSummaryCollapsedChange(nativeEvent.contentOffset.y > COLLAPSE_OFFSET);
      }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => onRefresh()}
          tintColor={colors.muted}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) => {
            summaryHeightRef.current = nativeEvent.layout.height;
          }}
        >
          <SeasonSummary seasonData={seasonData} />
        </View>
      }
      ListEmptyComponent={
        <NoEventsState
          seasonId={seasonData.season.id}
          isRefreshing={isRefreshing}
          onRefresh={onRefresh}
        />
      }
      renderSectionHeader={() => <EventListControls view={view} />}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? <NoVisibleEventsState view={view} /> : null
      }
      renderItem={({ item }) => (
        <EventRow
          {...item}
          isSelected={selection.isActive ? selection.isSelected(item.event.id) : undefined}
          onPress={selection.isActive ? selection.toggleEvent : openEvent}
          onLongPress={selection.toggleEvent}
        />
      )}
    />
  );
}
