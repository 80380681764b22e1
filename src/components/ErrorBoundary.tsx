import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './layout/Screen';
import { ScreenScrollView } from './layout/ScreenScrollView';

interface ErrorBoundaryProps {
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyState
            icon="alert-triangle"
            title="Something went wrong"
            message="Your saved quotes are safe on this device."
          >
            <Button label="Try again" icon="refresh-cw" onPress={() => this.setState({ hasFailed: false })} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
}
