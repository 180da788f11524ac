import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ChartLabel } from '@/components/charts/ChartCanvas';
import { getTint } from '@/constants/colors';
import { useProfile } from '@/hooks/account/useProfile';
import { useTheme } from '@/hooks/ui/useTheme';
import {
  getScaleBar,
  listDistanceMarkers,
  type MapProjection,
} from '@/lib/domain/roadwork/mapLayout';
import type { Track, TrackVertex } from '@/lib/domain/roadwork/track';

export const SCALE_BAR_HEIGHT = 14;

const MAX_SCALE_BAR_WIDTH = 110;
/** In pixels. The finish marker would cover the number of a nearer distance marker. */
const MIN_FINISH_CLEARANCE = 18;

interface MarkerProps {
  track: Track;
  projection: MapProjection;
}

export function DistanceMarkers({ track, projection }: MarkerProps): ReactElement[] {
  const { colors } = useTheme();
  const finish = projection.toPixel(track.at(-1) as TrackVertex);
  return listDistanceMarkers(track, useProfile().distanceUnit).flatMap((marker) => {
    const { x, y } = projection.toPixel(marker);
    if (Math.hypot(x - finish.x, y - finish.y) < MIN_FINISH_CLEARANCE) return [];
    return (
      <G key={marker.unitCount}>
        <Circle cx={x} cy={y} r={10} fill={colors.text} />
        <ChartLabel x={x} y={y + 4} color="card" textAnchor="middle">
          {marker.unitCount}
        </ChartLabel>
      </G>
    );
  });
}

export function EndpointMarkers({
  track,
  projection,
  isLive,
}: MarkerProps & { isLive: boolean }): ReactElement | null {
  const { colors } = useTheme();
  const [start, end] = [track[0], track.at(-1)].map(
    (vertex) => vertex && projection.toPixel(vertex),
  );
  if (!start || !end) return null;
  const outline = { stroke: colors.text, strokeWidth: 3 };
  return (
    <>
      {!isLive && (
        <Rect
          x={end.x - 7}
          y={end.y - 7}
          width={14}
          height={14}
          rx={3}
          fill={colors.card}
          {...outline}
        />
      )}
      <Circle cx={start.x} cy={start.y} r={6.5} fill={colors.green} {...outline} />
      {isLive && (
        <>
          <Circle cx={end.x} cy={end.y} r={14} fill={getTint(colors.accent, 'medium')} />
          <Circle cx={end.x} cy={end.y} r={7} fill={colors.accent} {...outline} />
        </>
      )}
    </>
  );
}

export function ScaleBar({
  metersPerPixel,
  right,
  bottom,
}: {
  metersPerPixel: number;
  right: number;
  bottom: number;
}): ReactElement {
  const { colors } = useTheme();
  const { lengthM, label } = getScaleBar(
    MAX_SCALE_BAR_WIDTH * metersPerPixel,
    useProfile().distanceUnit,
  );
  const width = lengthM / metersPerPixel;
  return (
    <>
      <Path d={`M${right} ${bottom - 5}v5h${-width}v-5`} fill="none" stroke={colors.muted} />
      <ChartLabel x={right - width / 2} y={bottom - 7} textAnchor="middle">
        {label}
      </ChartLabel>
    </>
  );
}
