import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface Props {
  children: ReactNode;
  isClosable: boolean;
  onError: (error: unknown) => void;
}

export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <RecoveryScreen
        isClosable={this.props.isClosable}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
