import { Component, type PropsWithChildren, type ReactNode } from 'react';

type Props = PropsWithChildren<{ fallback: (retry: () => void) => ReactNode }>;

/** An error boundary: a crash inside it floods nothing outside. */
export class Bulkhead extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render() {
    return this.state.failed
      ? this.props.fallback(() => this.setState({ failed: false }))
      : this.props.children;
  }
}
