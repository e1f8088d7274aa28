import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';

/** Shows a way back in place of a blank screen when drawing fails. React logs the error itself. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This screen could not be shown."
        hint="Work that you saved is still on this device."
        action={{ label: 'Try again', onPress: () => this.setState({ failed: false }) }}
      />
    );
  }
}
