import React from 'react';
import { errorText } from '../../core/errors';
import { FailureView } from './FailureView';

interface CrashBoundaryProps {
  children: React.ReactNode;
  onCrash: () => void;
}

interface CrashBoundaryState {
  detail: string | null;
}

export class CrashBoundary extends React.Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  state: CrashBoundaryState = { detail: null };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { detail: errorText(error) };
  }

  componentDidCatch(): void {
    this.props.onCrash();
  }

  render(): React.ReactNode {
    const { detail } = this.state;
    return detail === null ? (
      this.props.children
    ) : (
      <FailureView
        title="Something went wrong"
        text="Everything that you saved is still on this device."
        detail={detail}
        onRetry={() => this.setState({ detail: null })}
      />
    );
  }
}
