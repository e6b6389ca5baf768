import { Component } from 'react';
import CrashFallback from './CrashFallback';

export default class RootErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (this.state.hasCrashed) {
      return <CrashFallback onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
