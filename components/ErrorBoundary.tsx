import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { ScreenContainer } from './ScreenContainer';
import { StatusPlaceholder } from './StatusPlaceholder';

interface ErrorBoundaryProps {
  onError(): void;
  children: ReactNode;
}

/** Replaces a subtree that threw while rendering. Providers above it, and so the outbox, keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenContainer>
        <StatusPlaceholder
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          message="Everything you saved is safe on this phone."
          primaryAction={{
            label: 'Try again',
            icon: RotateCw,
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </ScreenContainer>
    );
  }
}
