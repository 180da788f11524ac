import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/types/services/core';

function InlinePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

// Uses the imperative API, because the component reopens its dialog on every render.
function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export const DatePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
