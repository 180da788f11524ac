import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';

export type ContentWidth = keyof typeof MAX_CONTENT_WIDTH;

/** Returns the page margins, the card gap and the centred maximum width. */
export function useContentFrameStyle(width: ContentWidth): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH[width],
    gap: SPACING.md,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };
}

interface ContentFrameProps {
  width: ContentWidth;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ContentFrame({ width, style, children }: ContentFrameProps): ReactElement {
  return <View style={[useContentFrameStyle(width), style]}>{children}</View>;
}
