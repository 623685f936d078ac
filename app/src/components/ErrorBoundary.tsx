import { Component, type PropsWithChildren, type ReactNode } from "react";
import { strings } from "../constants/strings";
import { ErrorState } from "./UI";

interface Props extends PropsWithChildren {
  /** Shown in place of children that threw. By default, an error with Retry. */
  fallback?: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      this.props.fallback ?? (
        <ErrorState
          message={strings.common.crashed}
          onRetry={() => this.setState({ failed: false })}
        />
      )
    );
  }
}
