import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { RunningTimer } from '@/components/timer/running/RunningTimer';
import { TimerResult } from '@/components/timer/TimerResult';
import { useTimer } from '@/hooks/timer/useTimer';
import { DARK_THEME, ThemeContext } from '@/hooks/ui/useTheme';
import type { ScreenProps } from '@/types/navigation/root';

export function RunningTimerScreen({ navigation }: ScreenProps<'RunningTimer'>): ReactElement {
  const plan = useTimer((status) => status.run?.plan);
  const savedSessionId = useTimer((status) => status.savedSessionId);
  const dismissResult = useTimer((status) => status.dismissResult);
  const shouldClose = useIsFocused() && !plan && !savedSessionId;

  useEffect(
    () => navigation.addListener('beforeRemove', dismissResult),
    [navigation, dismissResult],
  );
  useEffect(() => {
    if (shouldClose && navigation.isFocused()) navigation.goBack();
  }, [shouldClose, navigation]);

  return (
    <ThemeContext value={DARK_THEME}>
      {plan && <RunningTimer plan={plan} />}
      {savedSessionId !== null && <TimerResult sessionId={savedSessionId} />}
    </ThemeContext>
  );
}
