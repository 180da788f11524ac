import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { LiveRecording } from '@/components/roadwork/live/LiveRecording';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Stack } from '@/components/ui/layout/Stack';
import { MessageScreen } from '@/components/ui/screens/MessageScreen';
import { useRecording } from '@/hooks/roadwork/useRecording';
import { DARK_THEME, ThemeContext } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function ActiveRunScreen({ navigation }: ScreenProps<'ActiveRun'>): ReactElement {
  const recording = useRecording((status) => status.recording);
  return (
    <ThemeContext value={DARK_THEME}>
      {recording ? (
        <Stack gap="none" isFlexible style={{ backgroundColor: DARK_THEME.colors.background }}>
          <LiveRecording recording={recording} />
        </Stack>
      ) : (
        <MessageScreen>
          <EmptyState
            icon={Flag}
            color="green"
            title={getText('roadwork.live.endedTitle')}
            message={getText('roadwork.live.endedMessage')}
            action={{ label: getText('common.done'), onPress: () => navigation.goBack() }}
          />
        </MessageScreen>
      )}
    </ThemeContext>
  );
}
