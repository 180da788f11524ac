import { type ReactElement, type ReactNode, useContext } from 'react';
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

/** Inside a Sheet or another Card, it has no padding or shadow of its own. */
export function Card({
  title,
  label,
  accessory,
  onPress,
  style,
  children,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const isNested = useContext(SurfaceContext) === 'card';
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card },
    !isNested && styles.raised,
    style,
  ];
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
  card: { borderRadius: RADIUS.card, gap: SPACING.md },
  raised: { padding: SPACING.lg, boxShadow: SHADOW.card },
});
