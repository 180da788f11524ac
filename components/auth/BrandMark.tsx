import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK_SIZE, BRAND_MARK_STROKES } from '@/constants/brand';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';

const TILE_SIZE = 76;
const MARK_SIZE = 56;

export function BrandMark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.onAccent }]}>
      <Svg
        width={MARK_SIZE}
        height={MARK_SIZE}
        viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}
      >
        {BRAND_MARK_STROKES.map(({ path, width }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
