import { Component, type ReactNode } from 'react';
import { Failure } from './LoadState';

type Props = { children: ReactNode; frame: (state: ReactNode) => ReactNode };

/** Keeps a crash inside its screen. Editors save as they unmount, so their text is kept. */
export class ScreenBoundary extends Component<Props, { crash?: { error: unknown } }> {
  override state: { crash?: { error: unknown } } = {};

  static getDerivedStateFromError(error: unknown) {
    return { crash: { error } };
  }

  override render() {
    const { children, frame } = this.props;
    const { crash } = this.state;
    if (!crash) return children;
    return frame(
      <Failure
        error={crash.error}
        fallback="error.screenCrashed"
        onRetry={() => this.setState({ crash: undefined })}
      />,
    );
  }
}
