import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/fields/TextField';
import { getText } from '@/i18n/getText';

const MAX_QUERY_LENGTH = 80;

export function FoodSearchField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      icon={Search}
      label={getText('nutrition.search.label')}
      hidesLabel
      placeholder={getText('nutrition.search.placeholder')}
      enterKeyHint="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      selectTextOnFocus
      maxLength={MAX_QUERY_LENGTH}
      {...props}
    />
  );
}
