import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/missing-record-screen';
import { ScreenContainer } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { SeasonData } from '@/domain/models';
import { getPackageTotals } from '@/domain/seasons/package-draft';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectSeasonData } from '@/store/selectors';

import { PackageEventList } from './package-event-list';
import { PackageTotalCard } from './package-total-card';
import { usePackageDraft } from './use-package-draft';

const TITLE = 'My games';

function PackageEventSelector({ seasonData }: { seasonData: SeasonData }): ReactElement {
  const { season, events } = seasonData;
  const editor = usePackageDraft(events);
  const totals = getPackageTotals(events, editor.draft);
  const hasLargeText = useHasLargeText();
  const totalCard = <PackageTotalCard totals={totals} packageCostCents={season.packageCostCents} />;

  return (
    <ScreenContainer
      header={<ScreenHeader title={TITLE} />}
      footer={
        <>
          <Button
            label="Set prices"
            variant="secondary"
            className="flex-1"
            isDisabled={totals.eventCount === 0}
            onPress={editor.openPriceTierForm}
          />
          <Button label="Save" className="flex-1" onPress={editor.saveDraft} />
        </>
      }
    >
      {/* With large text, a pinned card would leave no room for a field above the keyboard. */}
      {!hasLargeText && totalCard}
      <PackageEventList events={events} editor={editor} header={hasLargeText && totalCard} />
    </ScreenContainer>
  );
}

function NoEventsScreen({ seasonId }: { seasonId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenContainer header={<ScreenHeader title={TITLE} />}>
      <EmptyState
        icon="calendar"
        title="No games to choose from"
        message="Once this season has games, you can pick the ones in your package here."
      >
        <Button label="Add game" onPress={() => navigation.navigate('EventEditor', { seasonId })} />
      </EmptyState>
    </ScreenContainer>
  );
}

export function PackageEventSelectorScreen({
  route,
}: RootScreenProps<'PackageEventSelector'>): ReactElement {
  const { seasonId } = route.params;
  const seasonData = useAppState((state) => selectSeasonData(state, seasonId));
  if (!seasonData) return <MissingRecordScreen recordName="season" />;
  if (seasonData.events.length === 0) return <NoEventsScreen seasonId={seasonId} />;
  return <PackageEventSelector seasonData={seasonData} />;
}
