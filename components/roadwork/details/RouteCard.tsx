import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';
import type { RouteHeartRate } from '@/lib/domain/roadwork/routeHeartRate';
import type { Track } from '@/lib/domain/roadwork/track';
import type { Session } from '@/types/records';
import { RouteMap } from '../map/RouteMap';
import { RoadworkTotalsRow } from '../roadworkMetrics';

const MAP_HEIGHT = { phone: 230, tablet: 300 };

interface RouteCardProps {
  session: Session;
  mode: RoadworkMode;
  track: Track;
  heartRate: RouteHeartRate | null;
}

export function RouteCard({
  session: { id, distanceM, durationSec },
  mode,
  track,
  heartRate,
}: RouteCardProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const mapHeight = MAP_HEIGHT[useIsTablet() ? 'tablet' : 'phone'];
  const hasRoute = track.length > 0;
  return (
    <Card>
      {hasRoute && (
        <>
          <RouteMap track={track} heartRate={heartRate} height={mapHeight} />
          <View style={[styles.divider, { backgroundColor: colors.border }]} />
        </>
      )}
      <RoadworkTotalsRow
        distanceM={distanceM}
        durationSec={durationSec}
        mode={mode}
        isMovingTime={hasRoute}
      />

      {distanceM === null && !hasRoute && (
        <Notice
          icon={MapPinOff}
          title={getText('roadwork.details.unknownDistance')}
          message={getText('roadwork.details.unknownDistanceMessage')}
          action={{
            label: getText('roadwork.details.addDistance'),
            onPress: () => navigation.navigate('SessionForm', { sessionId: id }),
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: -SPACING.lg },
});
