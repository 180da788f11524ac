import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';
import type { ColorName } from '@/constants/colors';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/ui/useTheme';

interface ChartCanvasProps {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** An SVG that fills its parent's width. */
export function ChartCanvas({ summary, height, children }: ChartCanvasProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function ChartLabel({
  color = 'muted',
  ...props
}: Omit<TextProps, 'color'> & { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      fontFamily={TEXT_STYLES.axis.fontFamily}
      fontSize={TEXT_STYLES.axis.fontSize}
      fill={colors[color]}
      {...props}
    />
  );
}
