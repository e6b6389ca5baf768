import { Component } from 'react';
import CrashFallback from './CrashFallback';

/** Shows the emergency numbers in place of `children` that throw. `onBack` adds a way to leave the screen. */
export default class RenderErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { children, onBack } = this.props;
    if (this.state.hasCrashed) {
      return <CrashFallback onRetry={() => this.setState({ hasCrashed: false })} onBack={onBack} />;
    }
    return children;
  }
}
