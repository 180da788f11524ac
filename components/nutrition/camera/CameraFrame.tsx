import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { DARK_THEME, ThemeContext } from '@/hooks/ui/useTheme';

const MIN_HEIGHT = 200;

export interface CameraFrameProps {
  /** The frame's share of the window height. */
  heightFraction: number;
  caption?: string;
  children?: ReactNode;
}

/** A dark rounded surface for a viewfinder or a photo. It centres its children. */
export function CameraFrame({ heightFraction, caption, children }: CameraFrameProps): ReactElement {
  const { colors } = DARK_THEME;
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height * heightFraction);
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={[styles.frame, { height, backgroundColor: colors.card }]}>
        {children}
        {caption !== undefined && (
          <View style={[styles.caption, { backgroundColor: colors.card }]}>
            <AppText aria-live="polite" variant="captionStrong" isCentered>
              {caption}
            </AppText>
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: {
    position: 'absolute',
    bottom: SPACING.md,
    maxWidth: '92%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
