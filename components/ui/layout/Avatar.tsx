import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '@/constants/layout';
import { useControlColor } from '@/hooks/ui/useControlColor';
import { AppText } from '../text/AppText';

export function Avatar({
  name,
  size = SIZE.touchTarget,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const backgroundColor = useControlColor();
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([initial]) => initial)
    .join('');
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText variant="rowTitle">{initials.toUpperCase()}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
