import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useControlColor } from '@/hooks/ui/useControlColor';
import { useTheme } from '@/hooks/ui/useTheme';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  sizing?: 'fill' | 'grid';
  onPress: () => void;
}

export function Chip({
  label,
  role = 'checkbox',
  isSelected,
  sizing,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[
        styles.chip,
        sizing && styles[sizing],
        { backgroundColor: isSelected ? colors.accent : controlColor },
      ]}
      onPress={onPress}
    >
      <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: { flexGrow: 1, minWidth: '20%', paddingHorizontal: SPACING.xs },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
