import { useState } from 'react';
import type { TextInputProps } from 'react-native';

/**
 * Returns input props that keep all of `text` selected until it is changed or touched.
 * On iOS, `autoFocus` ignores `selectTextOnFocus`, so typing would append to a prefilled value.
 */
export function useInitialSelection(
  text: string,
): Pick<TextInputProps, 'selection' | 'onTouchStart'> {
  const [selectedText, setSelectedText] = useState<string | null>(text);
  if (selectedText !== null && selectedText !== text) setSelectedText(null);

  return {
    selection: selectedText === text ? { start: 0, end: text.length } : undefined,
    onTouchStart: () => setSelectedText(null),
  };
}
