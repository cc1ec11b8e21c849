import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/screen-container';
import { AppText } from '@/components/ui/app-text';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { EventWithTickets } from '@/domain/models';
import { buildMonthListItems } from '@/domain/seasons/event-list';
import { SELECTION_PRESETS } from '@/domain/seasons/package-presets';

import { PackageEventRow } from './package-event-row';
import type { PackageDraftEditor } from './use-package-draft';

const styles = StyleSheet.create({ content: { gap: 0, paddingHorizontal: 0 } });

function renderScrollView(scrollViewProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScreenScrollView {...scrollViewProps} />;
}

/** The list opens on home events unless that would hide part of the package, or everything. */
function getInitialScope(events: readonly EventWithTickets[]): 'home' | 'all' {
  const hasAwayPackageEvent = events.some(
    (event) => !event.isHome && event.purchaseType === 'package',
  );
  return hasAwayPackageEvent || !events.some((event) => event.isHome) ? 'all' : 'home';
}

interface PackageEventListProps {
  events: readonly EventWithTickets[];
  editor: PackageDraftEditor;
  /** Scrolls with the list. */
  header: ReactNode;
}

export function PackageEventList({ events, editor, header }: PackageEventListProps): ReactElement {
  const [scope, setScope] = useState(() => getInitialScope(events));
  const homeEvents = useMemo(() => events.filter((event) => event.isHome), [events]);
  const visibleEvents = scope === 'home' ? homeEvents : events;
  const items = useMemo(() => buildMonthListItems(visibleEvents), [visibleEvents]);

  return (
    <FlatList
      data={items}
      keyExtractor={({ event }) => event.id}
      windowSize={5}
      keyboardDismissMode="on-drag"
      // On Android, clipping a focused field's row dismisses the keyboard.
      removeClippedSubviews={false}
      renderScrollComponent={renderScrollView}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          <View className="-mb-1.5 gap-1.5 px-4 pt-1">
            <SegmentedControl
              label="Games to show"
              options={[
                { value: 'home', label: `Home games · ${homeEvents.length}` },
                { value: 'all', label: `All games · ${events.length}` },
              ]}
              value={scope}
              onChange={setScope}
            />
            <ChipGroup isScrollable>
              <AppText variant="secondaryStrong" color="muted" className="self-center pr-0.5">
                Select
              </AppText>
              {SELECTION_PRESETS.map((preset) => (
                <Chip
                  key={preset.label}
                  role="button"
                  label={preset.label}
                  accessibilityLabel={`Select ${preset.label}`}
                  onPress={() => editor.applyPreset(preset, visibleEvents)}
                />
              ))}
            </ChipGroup>
          </View>
        </>
      }
      renderItem={({ item }) => (
        <PackageEventRow
          {...item}
          eventEdit={editor.draft[item.event.id]}
          onEdit={editor.editEvent}
        />
      )}
    />
  );
}
