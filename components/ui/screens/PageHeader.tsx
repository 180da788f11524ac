import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { Row, Stack } from '../layout/Stack';
import { AppText } from '../text/AppText';

const BACKDROP_HEIGHT = 170;

export interface PageHeaderProps {
  title: string;
  caption: string;
  /** IconButtons with the "header" variant. */
  actions?: ReactNode;
}

export function PageHeader({ title, caption, actions }: PageHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Stack gap="none" isFlexible>
        <AppText variant="caption" color="onAccent" numberOfLines={1}>
          {caption}
        </AppText>
        <AppText
          role="heading"
          variant="pageTitle"
          color="onAccent"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
      </Stack>
      {actions}
    </Row>
  );
}

/** The accent gradient behind a PageHeader and the top of the first card. */
export function PageBackdrop(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.headerTop, colors.headerBottom]} style={styles.backdrop} />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg },
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BACKDROP_HEIGHT,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
});
