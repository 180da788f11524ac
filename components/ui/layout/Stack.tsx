import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  isFlexible?: boolean;
}

/** A vertical flex container. */
export function Stack({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** A horizontal flex container. */
export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactElement {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
