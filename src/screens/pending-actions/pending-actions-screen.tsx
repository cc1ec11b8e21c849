import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { AccountDataGate } from '@/components/account-data-gate';
import { GroupedRow } from '@/components/grouped-row';
import { ScreenContainer } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { listPendingActionGroups } from '@/domain/seasons/pending-actions';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useNow } from '@/hooks/use-now';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';

import { PendingActionGroupHeader } from './pending-action-group-header';
import { PendingActionRow } from './pending-action-row';

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 96 } });

function NoPendingActionsState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="All caught up"
      message="Past games, payouts and missing prices show up here when they need you."
    >
      <Button label="Back to Seasons" variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}

export function PendingActionsScreen({ route }: RootScreenProps<'PendingActions'>): ReactElement {
  const firstKind = route.params?.firstKind;
  const seasons = useAppState((state) => state.data.seasons);
  const hasLargeText = useHasLargeText();
  const now = useNow();
  const sections = useMemo(
    () =>
      listPendingActionGroups(seasons, now)
        .sort((a, b) => Number(b.kind === firstKind) - Number(a.kind === firstKind))
        .map((group) => ({
          key: group.kind,
          group,
          data: group.actions,
        })),
    [seasons, now, firstKind],
  );

  return (
    <ScreenContainer header={<ScreenHeader title="To do" />}>
      <AccountDataGate>
        <SectionList
          sections={sections}
          keyExtractor={({ event }) => event.id}
          windowSize={5}
          stickySectionHeadersEnabled={!hasLargeText}
          contentContainerStyle={styles.content}
          ListEmptyComponent={NoPendingActionsState}
          renderSectionHeader={({ section }) => <PendingActionGroupHeader group={section.group} />}
          renderItem={({ item, index, section }) => (
            <GroupedRow isFirst={index === 0} isLast={index === section.data.length - 1}>
              <PendingActionRow {...item} />
            </GroupedRow>
          )}
        />
      </AccountDataGate>
    </ScreenContainer>
  );
}
