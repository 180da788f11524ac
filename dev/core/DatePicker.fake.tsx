import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/types/services/core';

/** The browser's own date or time input. */
export function FakeDatePicker({
  label,
  mode,
  value,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function changePart(text: string): void {
    const parsed = parseISO(mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`);
    if (text !== '' && isValid(parsed)) onChange(parsed);
  }

  return (
    <input
      aria-label={`${label} picker`}
      type={mode}
      defaultValue={parts[mode]}
      style={{
        padding: 12,
        fontSize: 16,
        borderRadius: 12,
        border: '1px solid gray',
        colorScheme: isDark ? 'dark' : 'light',
      }}
      onChange={(event) => changePart(event.target.value)}
    />
  );
}
