import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { ScreenContainer, ScreenScrollView } from './screen-container';
import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';

/** Catches a render error, which React logs, and offers to remount `children`. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    SplashScreen.hide();
    // Otherwise a restart would open the link that led to the error.
    clearInitialURL();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenContainer header={null}>
        <ScreenScrollView>
          <EmptyState
            icon="alert-circle"
            tone="error"
            title="Something went wrong"
            message="Everything that you saved is safe."
          >
            <Button label="Start again" onPress={() => this.setState({ hasError: false })} />
          </EmptyState>
        </ScreenScrollView>
      </ScreenContainer>
    );
  }
}
