import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component, type ReactNode } from "react";

import ErrorView from "./ErrorView";

interface ErrorBoundaryState {
  hasError: boolean;
}

export default class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorView onRetry={() => this.setState({ hasError: false })} />;
  }
}
