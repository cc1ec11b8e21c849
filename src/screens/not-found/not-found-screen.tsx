import type { ReactElement } from 'react';

import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { RootScreenProps } from '@/navigation/routes';

export function NotFoundScreen({ navigation }: RootScreenProps<'NotFound'>): ReactElement {
  return (
    <ScreenContainer header={<ScreenHeader />}>
      <ScreenScrollView>
        <EmptyState
          icon="unlink"
          title="That link doesn’t work"
          message="It may be cut short or mistyped. Ask the sender for it again."
        >
          <Button label="Go to Homestand" onPress={navigation.popToTop} />
        </EmptyState>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
