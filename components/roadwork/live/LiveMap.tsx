import Satellite from 'lucide-react-native/icons/satellite';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useLiveRouteHeartRate } from '@/hooks/roadwork/useLiveRouteHeartRate';
import { useRecording } from '@/hooks/roadwork/useRecording';
import { getText } from '@/i18n/getText';
import { RouteMap } from '../map/RouteMap';

/** Fills the height that the figures leave. */
export function LiveMap({ sessionId }: { sessionId: string }): ReactElement {
  const heartRate = useLiveRouteHeartRate(sessionId);
  const track = useRecording((status) => status.drawnTrack);
  const [height, setHeight] = useState(0);
  return (
    <Card style={styles.card}>
      <Stack
        isFlexible
        align="center"
        justify="center"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {track.length > 0 ? (
          <View style={StyleSheet.absoluteFill}>
            {height > 0 && <RouteMap track={track} height={height} heartRate={heartRate} isLive />}
          </View>
        ) : (
          <>
            <IconTile icon={Satellite} color="green" />
            <AppText color="muted" isCentered>
              {getText('roadwork.live.waitingForRoute')}
            </AppText>
          </>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 156 },
});
