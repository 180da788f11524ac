import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type LayoutRectangle,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

interface MeasuredAreaProps {
  style?: StyleProp<ViewStyle>;
  children: (area: LayoutRectangle) => ReactNode;
}

/** Fills the free space, and centres content whose size follows from it. */
export function MeasuredArea({ style, children }: MeasuredAreaProps): ReactElement {
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  return (
    <View style={[styles.area, style]} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      {area && area.width > 0 && area.height > 0 && children(area)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
