import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/ui/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        styles.text,
        isCentered && styles.centered,
        style,
        props.adjustsFontSizeToFit && styles.fitted,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  // iOS scales the font but not lineHeight. If pixel rounding makes the frame shorter than
  // lineHeight, no size fits and the text is drawn at 4 points.
  fitted: { lineHeight: undefined },
});
