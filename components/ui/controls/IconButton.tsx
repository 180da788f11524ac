import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE } from '@/constants/layout';
import { useControlColor } from '@/hooks/ui/useControlColor';
import { useTheme } from '@/hooks/ui/useTheme';
import { CountBadge } from '../feedback/CountBadge';
import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Touchable } from './Touchable';

const ICON_SCALE = 0.38;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: ButtonVariant;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'secondary',
  size = SIZE.touchTarget,
  badgeCount = 0,
  isDisabled,
  onPress,
  onLongPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: fill ? colors[fill] : controlColor },
      ]}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <Icon size={Math.max(SIZE.icon, size * ICON_SCALE)} color={colors[content]} />
      <CountBadge count={badgeCount} isOnAccent={variant === 'header'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
