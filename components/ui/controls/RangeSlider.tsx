import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import type { Range } from '@/lib/domain/common/numbers';

interface RangeSliderProps {
  label: string;
  value: number;
  range: Range;
  step?: number;
  color?: ColorName;
  onChange: (value: number) => void;
}

export function RangeSlider({
  label,
  value,
  range,
  step = 1,
  color = 'accent',
  onChange,
}: RangeSliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Slider
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      tapToSeek
      value={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      minimumTrackTintColor={colors[color]}
      maximumTrackTintColor={colors.inactive}
      thumbTintColor={colors[color]}
      style={styles.slider}
      onValueChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZE.touchTarget },
});
