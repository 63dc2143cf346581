import { Component, type PropsWithChildren } from 'react';
import { FatalErrorView } from './FatalErrorView';

interface CrashBoundaryProps extends PropsWithChildren {
  onError(error: unknown): void;
}

/** The app's error boundary. The services, and so the queue upload, keep running behind it. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FatalErrorView
        cause="crash"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
