import { Component, type PropsWithChildren } from 'react';
import { EmptyState, Screen } from '@/components';
import { i18n } from '@/i18n';

interface Props extends PropsWithChildren {
  title?: string;
}

/** Confines a render error to its screen, so that alarms still open and notifications still show. */
class ScreenErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title={this.props.title}>
        <EmptyState
          icon="warning"
          tone="warning"
          title={i18n.t('common.loadFailed')}
          message={i18n.t('errors.unexpected')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}

export function wrapStackScreen({ children }: PropsWithChildren) {
  return <ScreenErrorBoundary title="Varde">{children}</ScreenErrorBoundary>;
}

export function wrapTabScreen({ children }: PropsWithChildren) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
