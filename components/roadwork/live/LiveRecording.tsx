import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/feedback/Notice';
import { Stack } from '@/components/ui/layout/Stack';
import { ContentFrame, useContentFrameStyle } from '@/components/ui/screens/ContentFrame';
import { SPACING } from '@/constants/layout';
import { useLocationStatus } from '@/hooks/roadwork/useLocation';
import { useRecording } from '@/hooks/roadwork/useRecording';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { getText } from '@/i18n/getText';
import type { Recording } from '@/lib/domain/roadwork/recording/recording';
import { LocationNotice } from '../LocationNotice';
import { LiveControls } from './LiveControls';
import { LiveFigures, TimeOnlyClock } from './LiveFigures';
import { LiveHeader } from './LiveHeader';
import { LiveHeartRate } from './LiveHeartRate';
import { LiveInterval } from './LiveInterval';
import { LiveMap } from './LiveMap';

export function LiveRecording({
  recording: { sessionId, mode, isIndoor, intervalSetup },
}: {
  recording: Recording;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const usesGps = useLocationStatus(({ access }) => access === 'granted') && !isIndoor;
  const hasMap = useRecording((status) => status.drawnTrack.length > 0) || usesGps;
  const hasWriteFailed = useRecording((status) => status.hasWriteFailed);
  const { width, height } = useWindowDimensions();
  const hasColumns = useIsTablet() && width > height && hasMap;
  const frameStyle = useContentFrameStyle(hasColumns ? 'wide' : 'narrow');
  return (
    <>
      <LiveHeader mode={mode} usesGps={usesGps} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[frameStyle, styles.filling, hasColumns && styles.columns]}
      >
        <Stack style={[hasColumns && styles.sideColumn, !hasMap && styles.filling]}>
          {hasWriteFailed && (
            <Notice tone="danger" message={getText('roadwork.live.writeFailed')} />
          )}
          {!isIndoor && <LocationNotice />}
          {intervalSetup && <LiveInterval />}
          {hasMap ? <LiveFigures mode={mode} isColumn={hasColumns} /> : <TimeOnlyClock />}
          <LiveHeartRate />
        </Stack>
        {hasMap && <LiveMap sessionId={sessionId} />}
      </ScrollView>
      <ContentFrame
        width="narrow"
        style={[styles.controls, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <LiveControls />
      </ContentFrame>
    </>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  columns: { flexDirection: 'row' },
  sideColumn: { width: 360 },
  controls: { paddingTop: SPACING.md },
});
