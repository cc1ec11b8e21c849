import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountDataGate } from './account-data-gate';
import { ScreenContainer, ScreenScrollView } from './screen-container';
import { ScreenHeader } from './screen-header';
import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';

/** Replaces a screen whose row no longer exists, or has not arrived with the first sync yet. */
export function MissingRecordScreen({
  recordName,
}: {
  recordName: 'season' | 'game' | 'ticket' | 'link';
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenContainer header={<ScreenHeader />}>
      <AccountDataGate>
        <ScreenScrollView>
          <EmptyState
            icon="ticket-outline"
            title={`This ${recordName} is gone`}
            message="It was deleted, here or on another phone."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        </ScreenScrollView>
      </AccountDataGate>
    </ScreenContainer>
  );
}
