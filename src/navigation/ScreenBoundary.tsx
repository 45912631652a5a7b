import { Component, type ReactNode } from "react";

import { translator } from "../core/i18n/translator";
import { EmptyState } from "../ui/EmptyState";

/** Keeps a crash inside its screen. The game lives outside every screen, so it is untouched. */
export class ScreenBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={translator.t("errors.crash")}
        action={{
          label: translator.t("common.retry"),
          onPress: () => this.setState({ crashed: false }),
        }}
        testID="screen-crashed"
      />
    );
  }
}
