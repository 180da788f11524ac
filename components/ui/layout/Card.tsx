import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SHADOW } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { SurfaceContext } from '@/hooks/ui/useControlColor';
import { useTheme } from '@/hooks/ui/useTheme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { SectionLabel } from '../text/SectionLabel';
import { Row } from './Stack';

interface CardProps {
  title?: string;
  /** A small uppercase heading, in place of `title`. */
  label?: string;
  /** Shown opposite the heading. */
  accessory?: ReactNode;
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  label,
  accessory,
  onPress,
  style,
  children,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.card }, style];
  const content = (
    <SurfaceContext value="card">
      {(title ?? label) !== undefined && (
        <Row justify="space-between">
          {label === undefined ? (
            <AppText role="heading" variant="cardTitle">
              {title}
            </AppText>
          ) : (
            <SectionLabel>{label}</SectionLabel>
          )}
          {accessory}
        </Row>
      )}
      {children}
    </SurfaceContext>
  );
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md, boxShadow: SHADOW.card },
});
