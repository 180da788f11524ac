import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { SIZE } from '@/constants/layout';
import { useToday } from '@/hooks/runtime/useClock';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatRelativeDate, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { toLocalDate } from '@/lib/domain/common/dates';
import type { DatePickerProps } from '@/types/services/core';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Field, type FieldProps, useInputBoxStyle } from './Field';

type PickerMode = DatePickerProps['mode'];

export interface DateFieldProps
  extends FieldProps, Pick<DatePickerProps, 'minimumDate' | 'maximumDate' | 'onChange'> {
  value: Date | null;
  /** Where the picker starts while `value` is null. */
  initialValue?: Date;
  hasTime?: boolean;
}

export function DateField({
  value,
  initialValue,
  hasTime,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker, clock } = useServices();
  const { isDark } = useTheme();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const modes: PickerMode[] = hasTime ? ['date', 'time'] : ['date'];
  const pickerValue = value ?? initialValue ?? new Date(clock.now());

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(openMode === mode ? null : mode);
    // The iOS picker has no confirm button, and never reports the value that it opens on.
    if (value === null && openMode !== mode && Platform.OS === 'ios') onChange(pickerValue);
  }

  return (
    <Field {...fieldProps}>
      <Row gap="sm">
        {modes.map((mode) => (
          <PickerButton
            key={mode}
            {...fieldProps}
            mode={mode}
            value={value}
            isOpen={openMode === mode}
            onPress={() => togglePicker(mode)}
          />
        ))}
      </Row>
      {openMode && (
        <DatePicker
          key={openMode}
          label={fieldProps.label}
          mode={openMode}
          value={pickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          isDark={isDark}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}

interface PickerButtonProps extends FieldProps {
  mode: PickerMode;
  value: Date | null;
  isOpen: boolean;
  onPress: () => void;
}

function PickerButton({
  label,
  error,
  mode,
  value,
  isOpen,
  onPress,
}: PickerButtonProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const boxStyle = useInputBoxStyle(error !== undefined, isOpen);
  const Icon = mode === 'date' ? Calendar : Clock;
  const formatValue = (date: Date): string =>
    mode === 'date' ? formatRelativeDate(toLocalDate(date), today) : formatTime(date);
  const valueText = value ? formatValue(value) : getText('common.choose');
  return (
    <Touchable
      aria-label={`${label}, ${getText(`common.${mode}`)}: ${valueText}`}
      aria-expanded={isOpen}
      style={[boxStyle, styles.button]}
      onPress={onPress}
    >
      <Icon size={SIZE.icon} color={colors.muted} />
      <AppText variant="input" color={value ? 'text' : 'muted'}>
        {valueText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
