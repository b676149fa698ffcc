import {Component} from 'react';
import FailureScreen from './FailureScreen';

/** Replaces a tree that threw while rendering, and mounts it afresh on Retry. */
class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    if (this.state.hasFailed) {
      return (
        <FailureScreen
          textKey="common.crash"
          onRetry={() => this.setState({hasFailed: false})}
        />
      );
    }
    return this.props.children;
  }
}

export default ErrorBoundary;
