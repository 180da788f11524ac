import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/layout/Card';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';

/** Holds the empty state of a two-column screen without stretching across a tablet. */
export function NarrowCard({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH.narrow },
});
