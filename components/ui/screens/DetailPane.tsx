import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../layout/Stack';

const PAGE_HEADER_HEIGHT = 80;

interface DetailPaneProps {
  isFixed?: boolean;
  contentStyle: ViewStyle;
  children: ReactNode;
}

/** The second pane of a TabScreen on a tablet. */
export function DetailPane({ isFixed, contentStyle, children }: DetailPaneProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top + PAGE_HEADER_HEIGHT}
      style={styles.pane}
    >
      {isFixed ? (
        <View style={[styles.pane, contentStyle]}>{children}</View>
      ) : (
        <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
          <Stack>{children}</Stack>
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
