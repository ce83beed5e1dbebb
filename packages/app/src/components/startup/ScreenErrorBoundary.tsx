import { router } from "expo-router";
import { Component, type ReactNode } from "react";
import { RecoveryScreen } from "./RecoveryScreen";

interface ScreenErrorBoundaryProps {
  shareDatabaseFile: () => Promise<void>;
  children: ReactNode;
}

interface ScreenErrorBoundaryState {
  error: Error | null;
}

/** Contains a render error in its own screen, so that the navigator above it keeps working. */
export class ScreenErrorBoundary extends Component<
  ScreenErrorBoundaryProps,
  ScreenErrorBoundaryState
> {
  override state: ScreenErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ScreenErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <RecoveryScreen
        title="This screen stopped working"
        message="Everything that you saved is still in the notebook."
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
        onGoHome={() => router.dismissTo("/")}
        shareDatabaseFile={this.props.shareDatabaseFile}
      />
    );
  }
}
