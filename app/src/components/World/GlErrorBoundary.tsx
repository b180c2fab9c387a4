import { Component, type PropsWithChildren, type ReactNode } from 'react';

type GlErrorBoundaryProps = PropsWithChildren<{ onError: () => void }>;

interface GlErrorBoundaryState {
    hasFailed: boolean;
}

/** Catches the errors that the canvas rethrows, such as a failure to create its GL context. */
export class GlErrorBoundary extends Component<GlErrorBoundaryProps, GlErrorBoundaryState> {
    state: GlErrorBoundaryState = { hasFailed: false };

    static getDerivedStateFromError(): GlErrorBoundaryState {
        return { hasFailed: true };
    }

    componentDidCatch(): void {
        this.props.onError();
    }

    render(): ReactNode {
        return this.state.hasFailed ? null : this.props.children;
    }
}
