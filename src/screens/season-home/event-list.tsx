import { useNavigation } from '@react-navigation/native';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { RefreshControl, SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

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
/** The approximate height of the header, the summary card and the controls together. */
const SUMMARY_HEIGHT = 480;
/** In screen heights. The default of 21 would mount a whole baseball season. */
const RENDER_WINDOW_SIZE = 5;

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 24 } });

function countRowsInHeight(events: readonly EventWithTickets[], height: number): number {
  let remainingHeight = height;
  const lastIndex = events.findIndex((event) => {
    remainingHeight -= estimateRowHeight(event);
    return remainingHeight <= 0;
  });
  return lastIndex === -1 ? events.length : lastIndex + 1;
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
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<SectionList<MonthListItem>>(null);
  const scrollOffsetRef = useRef(0);
  const summaryHeightRef = useRef(0);
  const hasEvents = seasonData.events.length > 0;
  const items = useMemo(() => buildMonthListItems(view.visibleEvents), [view.visibleEvents]);
  // A different list first renders one screen of rows instead of the whole render window.
  const listKey = [view.period, ...view.filters].join();
  const isListNew = useDeferredValue(listKey) !== listKey;
  const data = isListNew
    ? items.slice(0, countRowsInHeight(view.visibleEvents, windowHeight))
    : items;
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
  }, [listKey]);

  return (
    <SectionList
      ref={listRef}
      sections={hasEvents ? [{ data }] : []}
      keyExtractor={({ event }) => event.id}
      // The section's header and footer count as items.
      initialNumToRender={countRowsInHeight(view.visibleEvents, windowHeight - SUMMARY_HEIGHT) + 2}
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
