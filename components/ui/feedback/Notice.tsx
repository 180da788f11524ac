import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { SurfaceContext } from '@/hooks/ui/useControlColor';
import { useTheme } from '@/hooks/ui/useTheme';
import { Button } from '../controls/Button';
import { Row, Stack } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { type Tone, TONE_ICONS } from './tones';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message: a warning, a refused permission or an explanation. */
export function Notice({
  tone = 'muted',
  icon: Icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  // On the page background a grey tint is invisible, so a neutral notice is a plain card there.
  const isTinted = useContext(SurfaceContext) === 'card' || tone !== 'muted';
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors.card }]}
    >
      <Stack
        style={[styles.content, isTinted && { backgroundColor: getTint(colors[tone], 'faint') }]}
      >
        <Row>
          <Icon size={SIZE.icon} color={colors[tone]} />
          <Stack gap="none" isFlexible>
            {title !== undefined && (
              <AppText variant="rowTitle" color={tone === 'muted' ? 'text' : tone}>
                {title}
              </AppText>
            )}
            <AppText variant="caption">{message}</AppText>
          </Stack>
        </Row>
        {action && (
          <SurfaceContext value={isTinted ? 'background' : 'card'}>
            <Button variant="secondary" size="small" {...action} />
          </SurfaceContext>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.button, overflow: 'hidden' },
  content: { padding: SPACING.md },
});
