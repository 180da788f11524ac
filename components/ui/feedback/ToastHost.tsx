import { type ReactElement, useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SHADOW } from '@/constants/colors';
import { MAX_CONTENT_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useAppRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { DARK_THEME, ThemeContext } from '@/hooks/ui/useTheme';
import type { Toast } from '@/lib/stores/toastStore';
import { Button } from '../controls/Button';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { TONE_ICONS } from './tones';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function ToastHost(): ReactElement | null {
  const { toastStore } = useAppRuntime();
  const hostId = useId();
  const { toast, hostIds, hideToast } = useStore(toastStore);

  useEffect(() => {
    toastStore.setState((status) => ({ hostIds: [...status.hostIds, hostId] }));
    return () =>
      toastStore.setState((status) => ({ hostIds: status.hostIds.filter((id) => id !== hostId) }));
  }, [toastStore, hostId]);

  if (!toast || hostIds.at(-1) !== hostId) return null;
  return (
    <ThemeContext value={DARK_THEME}>
      <ToastBar toast={toast} onHide={hideToast} />
    </ThemeContext>
  );
}

function ToastBar({ toast, onHide }: { toast: Toast; onHide: () => void }): ReactElement {
  const { colors } = DARK_THEME;
  const insets = useSafeAreaInsets();
  const clearance = useStore(useAppRuntime().toastStore, (status) => status.clearances.at(-1));
  const action = useAction(() => {
    onHide();
    return toast.action?.onPress();
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      onHide,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, onHide]);

  // An error is at the top, where an open keyboard cannot cover it.
  const position = toast.isError
    ? { top: insets.top + SPACING.md }
    : { bottom: clearance?.height ?? insets.bottom + SIZE.tabBar + SPACING.xxl };
  return (
    <View style={[styles.container, position]}>
      <Row role="status" style={[styles.toast, { backgroundColor: colors.raised }]}>
        {toast.isError && <TONE_ICONS.danger size={SIZE.icon} color={colors.danger} />}
        <View style={styles.message}>
          <AppText variant="bodyStrong">{toast.message}</AppText>
        </View>
        {toast.action && (
          <Button variant="plain" size="small" label={toast.action.label} onPress={action.run} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH.narrow,
    minHeight: SIZE.button,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.button,
    boxShadow: SHADOW.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: SPACING.sm, pointerEvents: 'none' },
});
