import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/feedback/Notice';
import { ContentFrame } from '@/components/ui/screens/ContentFrame';
import { DetailHeader } from '@/components/ui/screens/DetailHeader';
import { SPACING } from '@/constants/layout';
import { useTimer } from '@/hooks/timer/useTimer';
import { useAction } from '@/hooks/ui/useAction';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import { RoundProgress } from './RoundProgress';
import { TimerClock } from './TimerClock';
import { TimerControls } from './TimerControls';

export function PortraitTimer({ plan }: { plan: TimerPlan }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasSaveFailed = useTimer((status) => status.hasSaveFailed);
  const save = useAction(useTimer((status) => status.saveRun));
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <DetailHeader
        title={getText(`common.sessionTypes.${plan.type}`)}
        subtitle={<TotalRemaining />}
        backIcon={ChevronDown}
        backLabel={getText('timer.running.minimize')}
      />
      <ContentFrame
        width="narrow"
        style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <TimerClock plan={plan} />
        <RoundProgress rounds={plan.rounds} />
        {hasSaveFailed ? (
          <Notice
            tone="danger"
            message={getText('timer.running.saveFailed')}
            action={{ label: getText('common.retry'), onPress: save.run }}
          />
        ) : (
          <TimerControls />
        )}
      </ContentFrame>
    </View>
  );
}

function TotalRemaining(): string {
  const remainingSec = useTimer((status) => status.state?.totalRemainingSec ?? 0);
  return getText('timer.running.totalLeft', { time: formatClock(remainingSec) });
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, gap: SPACING.xxl },
});
