import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/constants/layout';
import { useServices } from '@/hooks/runtime/useRuntime';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a button role, a pressed state and a haptic. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={() => {
        haptics.playHaptic('selection');
        onPress();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: 0.985 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
