import { Component } from "react";
import { i18n } from "../i18n";
import { PlainButton } from "./Button";
import EmptyState from "./EmptyState";

/** Restarting mounts the children again, which rebuilds the store from storage. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    const { t } = i18n;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tint="danger"
        title={t("crash.title")}
        message={t("crash.message")}
      >
        <PlainButton
          label={t("crash.restart")}
          onPress={() => this.setState({ hasError: false })}
        />
      </EmptyState>
    );
  }
}
