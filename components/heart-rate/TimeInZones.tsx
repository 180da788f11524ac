import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SectionLabel } from '@/components/ui/text/SectionLabel';
import { useTheme } from '@/hooks/ui/useTheme';
import { getDurationQuantity } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { formatQuantity } from '@/lib/domain/common/weight';
import type { BpmSeries } from '@/lib/domain/heart-rate/series';
import { getTimeInZones, ZONES } from '@/lib/domain/heart-rate/zones';

/** A stacked bar and its legend. Place it in a Card. */
export function TimeInZones({ series, maxHr }: { series: BpmSeries; maxHr: number }): ReactElement {
  const { colors } = useTheme();
  const secondsByZone = getTimeInZones(series, maxHr);
  return (
    <Stack>
      <View aria-hidden style={styles.bar}>
        {ZONES.filter((zone) => secondsByZone[zone] > 0).map((zone) => (
          <View
            key={zone}
            style={[
              styles.segment,
              { flex: secondsByZone[zone], backgroundColor: colors[`zone${zone}`] },
            ]}
          />
        ))}
      </View>
      <Row justify="space-between" gap="xs" wraps>
        {ZONES.map((zone) => {
          const time = formatQuantity(getDurationQuantity(secondsByZone[zone]));
          return (
            <View
              key={zone}
              accessible
              role="group"
              aria-label={`${getText('timer.zones.name', { zone })}, ${time}`}
            >
              <Row gap="xs">
                <View style={[styles.swatch, { backgroundColor: colors[`zone${zone}`] }]} />
                <SectionLabel>{getText('timer.zones.shortName', { zone })}</SectionLabel>
              </Row>
              <AppText variant="rowTitle">{time}</AppText>
            </View>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 12, minWidth: 4, borderRadius: 4 },
  swatch: { width: 8, height: 8, borderRadius: 3 },
});
