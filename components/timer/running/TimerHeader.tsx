import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useTimer } from '@/hooks/timer/useTimer';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { getPlanName } from '@/i18n/phaseText';
import { formatClock } from '@/lib/domain/common/duration';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';

export function TimerHeader({
  plan,
  onFullScreen,
}: {
  plan: TimerPlan;
  onFullScreen: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row gap="none">
      <HeaderButton
        icon={ChevronDown}
        label={getText('timer.running.minimize')}
        onPress={() => navigation.goBack()}
      />
      <Stack gap="none" isFlexible>
        <AppText role="heading" variant="cardTitle" isCentered numberOfLines={1}>
          {getPlanName(plan)}
        </AppText>
        <TotalRemaining />
      </Stack>
      <HeaderButton
        icon={Maximize2}
        label={getText('timer.running.fullScreen')}
        onPress={onFullScreen}
      />
    </Row>
  );
}

function TotalRemaining(): ReactElement {
  const remainingSec = useTimer((status) => status.state?.totalRemainingSec ?? 0);
  return (
    <AppText variant="caption" color="muted" isCentered style={styles.total}>
      {getText('timer.running.totalLeft', { time: formatClock(remainingSec) })}
    </AppText>
  );
}

interface HeaderButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A regular icon button inside a target of SIZE.gloveTarget. */
function HeaderButton({ icon: Icon, label, onPress }: HeaderButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={styles.target} onPress={onPress}>
      <View style={[styles.circle, { backgroundColor: colors.card }]}>
        <Icon size={SIZE.icon} color={colors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  total: { fontVariant: ['tabular-nums'] },
  target: {
    width: SIZE.gloveTarget,
    height: SIZE.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { padding: SPACING.md, borderRadius: RADIUS.pill },
});
