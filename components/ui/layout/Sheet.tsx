import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { useAnimatedFraction } from '@/hooks/ui/useAnimatedFraction';
import { SurfaceContext } from '@/hooks/ui/useControlColor';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { IconButton } from '../controls/IconButton';
import { ToastHost } from '../feedback/ToastHost';
import { AppText } from '../text/AppText';
import { Row, Stack } from './Stack';

const SLIDE_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet that is open while it is mounted. iOS cannot open a sheet while a sibling closes. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedFraction(1);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xxl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          style={[
            styles.sheet,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.lg },
            slideStyle,
          ]}
        >
          <SurfaceContext value="card">
            <Row justify="space-between" style={styles.section}>
              <AppText role="heading" variant="sheetTitle">
                {title}
              </AppText>
              <IconButton icon={X} label={getText('common.close')} onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
              <Stack style={styles.section}>{children}</Stack>
            </ScrollView>
            {footer && (
              <Stack gap="sm" style={styles.section}>
                {footer}
              </Stack>
            )}
          </SurfaceContext>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH.narrow,
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  section: { paddingHorizontal: SPACING.lg },
});
