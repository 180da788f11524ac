import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { getTint } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useProfile } from '@/hooks/account/useProfile';
import { useStrap } from '@/hooks/heart-rate/useStrap';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { getZone, ZONES } from '@/lib/domain/heart-rate/zones';

/** Marks the zone of the strap's current reading. The caller checks the access to "live_zones". */
export function LiveZoneBar(): ReactElement {
  const { colors } = useTheme();
  const { maxHr } = useProfile();
  const currentZone = useStrap(({ reading }) => reading && getZone(reading.bpm, maxHr));
  return (
    <Row gap="xs" style={styles.bar}>
      {ZONES.map((zone) =>
        zone === currentZone ? (
          <View key={zone} style={[styles.current, { backgroundColor: colors[`zone${zone}`] }]}>
            <AppText variant="badge" color="onBright" numberOfLines={1} isCentered>
              {getText('timer.zones.name', { zone })}
            </AppText>
          </View>
        ) : (
          <View
            key={zone}
            style={[styles.other, { backgroundColor: getTint(colors[`zone${zone}`], 'medium') }]}
          />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SPACING.xxl },
  current: { minWidth: '20%', padding: SPACING.xs, borderRadius: SPACING.sm },
  other: { flex: 1, height: SPACING.sm, borderRadius: RADIUS.pill },
});
