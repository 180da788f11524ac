import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { SIZE, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/ui/useTheme';
import { AppText } from '../text/AppText';
import { Field, type FieldProps, useInputBoxStyle } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: LucideIcon;
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isFlexible,
  hidesLabel,
  icon: Icon,
  unit,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(error !== undefined, isFocused);
  const hasMaxHeight = StyleSheet.flatten(style)?.maxHeight !== undefined;
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible} hidesLabel={hidesLabel}>
      <View style={boxStyle}>
        {Icon && <Icon size={SIZE.icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          // iOS moves a multiline input above the keyboard only if the input itself cannot scroll.
          scrollEnabled={!inputProps.multiline || hasMaxHeight}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {unit !== undefined && (
          <AppText variant="captionStrong" color="muted">
            {unit}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
