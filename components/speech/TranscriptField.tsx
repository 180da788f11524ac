import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/ui/fields/TextField';
import { SIZE } from '@/constants/layout';

const MAX_TYPED_LENGTH = 4000;

/** The typed alternative to the microphone. Place it in a Row. */
export function TranscriptField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      hidesLabel
      isFlexible
      multiline
      maxLength={MAX_TYPED_LENGTH}
      style={props.value ? undefined : styles.empty}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  empty: { minHeight: SIZE.touchTarget },
});
