import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useControlColor } from '@/hooks/ui/useControlColor';
import { useTheme } from '@/hooks/ui/useTheme';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'contrast' | 'secondary' | 'danger' | 'plain' | 'header';

/** Without `fill`, the button takes the neutral control colour of its surface. */
export const BUTTON_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  contrast: { fill: 'text', content: 'card' },
  secondary: { content: 'text' },
  danger: { content: 'danger' },
  plain: { fill: 'transparent', content: 'accentText' },
  header: { fill: 'onAccentSurface', content: 'onAccent' },
};

type ButtonSize = 'small' | 'regular' | 'large' | 'glove';

const TEXT_VARIANTS: Record<ButtonSize, TextVariant> = {
  small: 'bodyStrong',
  regular: 'rowTitle',
  large: 'cardTitle',
  glove: 'metricSmall',
};

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when the label needs its context. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  size?: ButtonSize;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Takes an equal share of a Row. */
  isFlexible?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel,
  icon: Icon,
  variant = 'primary',
  size = 'regular',
  isDisabled,
  isLoading,
  isFlexible,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[size],
        isFlexible && styles.flexible,
        { backgroundColor: fill ? colors[fill] : controlColor },
      ]}
      onPress={onPress}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && Icon && (
        <Icon
          size={size === 'small' ? SIZE.smallIcon : SIZE.icon}
          strokeWidth={2.4}
          color={colors[content]}
        />
      )}
      <AppText variant={TEXT_VARIANTS[size]} color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  flexible: { flex: 1 },
  small: { minHeight: SIZE.touchTarget, borderRadius: RADIUS.smallButton },
  regular: { minHeight: SIZE.button, borderRadius: RADIUS.button },
  large: { minHeight: SIZE.largeButton, borderRadius: RADIUS.pill },
  glove: { minHeight: SIZE.gloveTarget + SPACING.md, borderRadius: RADIUS.pill },
});
