import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, getTint } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  color: ColorName;
  size?: number;
}

export function IconTile({ icon: Icon, color, size = SIZE.tile }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const scale = size / SIZE.tile;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: RADIUS.tile * scale,
          backgroundColor: getTint(colors[color]),
        },
      ]}
    >
      <Icon size={SIZE.icon * scale} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
