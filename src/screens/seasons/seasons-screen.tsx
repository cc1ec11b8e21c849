import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountDataGate } from '@/components/account-data-gate';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { TabHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { useAppState } from '@/store/app-context';

import { SeasonList } from './season-list';
import { TicketsIllustration } from './tickets-illustration';
import { useFirstSeasonPrompt } from './use-first-season-prompt';

export function SeasonsScreen(): ReactElement {
  const navigation = useNavigation();
  const hasSeasons = useAppState((state) => state.data.seasons.length > 0);
  const openWizard = (): void => navigation.navigate('AddSeason');
  useFirstSeasonPrompt();

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Seasons"
          actions={
            <IconButton icon="add" label="New season" variant="primary" onPress={openWizard} />
          }
        />
      }
    >
      <AccountDataGate>
        {hasSeasons ? (
          <SeasonList />
        ) : (
          <ScreenScrollView>
            <EmptyState
              illustration={<TicketsIllustration />}
              title="No seasons yet"
              message="Pick your team and seats. We load the whole schedule for you."
            >
              <Button label="Add Season" icon="add" onPress={openWizard} />
            </EmptyState>
          </ScreenScrollView>
        )}
      </AccountDataGate>
    </ScreenContainer>
  );
}
