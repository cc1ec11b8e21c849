import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenContainer, ScreenScrollView } from './screen-container';
import { ScreenHeader } from './screen-header';
import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';

/** Replaces a screen whose row no longer exists. */
export function MissingRecordScreen({
  recordName,
}: {
  recordName: 'season' | 'game' | 'ticket' | 'link';
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenContainer header={<ScreenHeader />}>
      <ScreenScrollView>
        <EmptyState
          icon="ticket-outline"
          title={`This ${recordName} is gone`}
          message="It was deleted, here or on another phone."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
