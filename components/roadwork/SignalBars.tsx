import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import type { GpsSignal } from '@/lib/domain/roadwork/recording/liveMetrics';

const BAR_HEIGHTS = [9, 15, 22];
const SIGNAL_STYLES: Record<GpsSignal, { barCount: number; color: ColorName }> = {
  searching: { barCount: 0, color: 'inactive' },
  weak: { barCount: 1, color: 'red' },
  fair: { barCount: 2, color: 'amber' },
  strong: { barCount: 3, color: 'green' },
};

/** Decorative: name the signal in text beside it. */
export function SignalBars({ signal }: { signal: GpsSignal }): ReactElement {
  const { colors } = useTheme();
  const { barCount, color } = SIGNAL_STYLES[signal];
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: colors[index < barCount ? color : 'inactive'] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    width: SIZE.tile,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  bar: { width: 6, borderRadius: 2 },
});
