import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { MessageScreen } from '@/components/ui/screens/MessageScreen';
import { getText } from '@/i18n/getText';

export function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <MessageScreen>
      <EmptyState
        icon={TriangleAlert}
        title={getText('common.errors.crashTitle')}
        message={getText('common.errors.crashMessage')}
        action={{ label: getText('common.retry'), onPress: onRetry }}
      />
    </MessageScreen>
  );
}

/** Retry mounts the screens again. A running timer is unaffected, because it lives in a store. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
