import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useControlColor } from '@/hooks/ui/useControlColor';
import { useTheme } from '@/hooks/ui/useTheme';
import { Stack } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { SectionLabel } from '../text/SectionLabel';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Takes an equal share of a Row. */
  isFlexible?: boolean;
  /** Keeps `label` for screen readers only. */
  hidesLabel?: boolean;
}

/** A label above an input, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isFlexible,
  hidesLabel,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm" isFlexible={isFlexible}>
      {!hidesLabel && <SectionLabel>{label}</SectionLabel>}
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}

export function useInputBoxStyle(hasError: boolean, isFocused: boolean): ViewStyle[] {
  const { colors } = useTheme();
  const backgroundColor = useControlColor();
  const validBorderColor = isFocused ? colors.text : backgroundColor;
  return [
    styles.box,
    { backgroundColor, borderColor: hasError ? colors.danger : validBorderColor },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
  },
});
