import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getErrorText } from '@/i18n/getErrorText';
import { getText } from '@/i18n/getText';
import { Card } from '../layout/Card';
import { EmptyState } from './EmptyState';

interface QueryViewProps<T> {
  query: { data: T | undefined; error: unknown; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** Renders a query's data, its loading state, or its error with Retry. */
export function QueryView<T>({ query, children }: QueryViewProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingIndicator />;
  return (
    <Card>
      <EmptyState
        icon={TriangleAlert}
        title={getText('common.errors.loadTitle')}
        message={getErrorText(query.error)}
        action={{ label: getText('common.retry'), onPress: () => query.refetch() }}
      />
    </Card>
  );
}

export function LoadingIndicator(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={getText('common.loading')}
      color={colors.muted}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: SPACING.xxl },
});
