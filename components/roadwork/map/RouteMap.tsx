import { memo, type ReactElement } from 'react';
import { Polyline } from 'react-native-svg';
import { ChartCanvas } from '@/components/charts/ChartCanvas';
import { useProfile } from '@/hooks/account/useProfile';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { fitProjection, type MapProjection, simplifyTrack } from '@/lib/domain/roadwork/mapLayout';
import { listZonePolylines, type RouteHeartRate } from '@/lib/domain/roadwork/routeHeartRate';
import type { Track } from '@/lib/domain/roadwork/track';
import { formatDistance } from '@/lib/stores/roadwork/recordingText';
import { DistanceMarkers, EndpointMarkers, SCALE_BAR_HEIGHT, ScaleBar } from './mapMarks';

const MAP_PADDING = 14;

interface RouteMapProps {
  /** Must not be empty. */
  track: Track;
  height: number;
  heartRate?: RouteHeartRate | null;
  /** Marks the last vertex as the current position instead of the finish. */
  isLive?: boolean;
}

export const RouteMap = memo(function RouteMap({
  track,
  height,
  heartRate = null,
  isLive = false,
}: RouteMapProps): ReactElement {
  const { distanceUnit } = useProfile();
  const drawnTrack = simplifyTrack(track);
  const distance = formatDistance(track.at(-1)?.distanceM ?? 0, distanceUnit);
  return (
    <ChartCanvas summary={getText('roadwork.details.map', { distance })} height={height}>
      {(width) => {
        const projection = fitProjection(drawnTrack, {
          width,
          height: height - SCALE_BAR_HEIGHT,
          padding: MAP_PADDING,
        });
        return (
          <>
            <RouteLine track={drawnTrack} projection={projection} heartRate={heartRate} />
            <DistanceMarkers track={drawnTrack} projection={projection} />
            <EndpointMarkers track={drawnTrack} projection={projection} isLive={isLive} />
            <ScaleBar
              metersPerPixel={projection.metersPerPixel}
              right={width - 1}
              bottom={height - 1}
            />
          </>
        );
      }}
    </ChartCanvas>
  );
});

function RouteLine({
  track,
  projection,
  heartRate,
}: {
  track: Track;
  projection: MapProjection;
  heartRate: RouteHeartRate | null;
}): ReactElement[] {
  const { colors } = useTheme();
  // Beside zone colours, green would read as zone 2.
  const unzonedColor = heartRate ? colors.slate : colors.green;
  return listZonePolylines(track, heartRate).map(({ zone, vertices }, index) => (
    <Polyline
      key={index}
      points={vertices
        .map(projection.toPixel)
        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
        .join(' ')}
      fill="none"
      stroke={zone ? colors[`zone${zone}`] : unzonedColor}
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}
