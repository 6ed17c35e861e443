import { Component } from "react";
import { Header } from "../Header";
import { Screen } from "../Screen";
import { ErrorState } from "./ErrorState";

/** Replaces a subtree that threw while rendering with a screen that remounts it on request. */
export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Screen header={<Header title="Marginbook" />}>
                <ErrorState
                    title="Something went wrong"
                    message="Everything you saved is safe on this device."
                    onRetry={() => this.setState({ hasError: false })}
                />
            </Screen>
        );
    }
}
