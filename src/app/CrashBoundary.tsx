import { Component, type ReactNode } from "react";
import { CrashScreen } from "@/app/CrashScreen";
import { logError } from "@/utils/services/logger";

export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  componentDidCatch(error: unknown) {
    logError("crash", error);
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
