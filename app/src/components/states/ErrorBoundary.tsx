import { Component, type ComponentType, type ReactNode } from 'react';
import { ErrorState } from './ErrorState.tsx';

interface ErrorBoundaryProps {
  /** Surrounds the error message. */
  Frame: ComponentType<{ children: ReactNode }>;
  /** A change clears the error. Unlike `key`, it doesn't remount working children. */
  resetKey?: unknown;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: unknown;
}

/** Offers a retry after a rendering error, which would close the phone app or blank the page. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  override componentDidUpdate(
    { resetKey }: ErrorBoundaryProps,
    { error }: ErrorBoundaryState,
  ): void {
    if (error !== null && resetKey !== this.props.resetKey)
      this.setState({ error: null });
  }

  override render(): ReactNode {
    const { Frame, children } = this.props;
    const { error } = this.state;
    if (error === null) return children;
    return (
      <Frame>
        <ErrorState
          error={error}
          onRetry={() => this.setState({ error: null })}
        />
      </Frame>
    );
  }
}
