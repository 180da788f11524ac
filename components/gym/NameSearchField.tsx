import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/fields/TextField';
import { getText } from '@/i18n/getText';

/** A shorter list needs no search. */
export const MIN_SEARCHABLE_COUNT = 10;

export function NameSearchField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'autoFocus'>,
): ReactElement {
  return (
    <TextField
      hidesLabel
      icon={Search}
      label={getText('gym.searchByName')}
      placeholder={getText('gym.searchByName')}
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
