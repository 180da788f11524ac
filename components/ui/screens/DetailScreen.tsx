import type { ReactElement, ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { Stack } from '../layout/Stack';
import { ContentFrame, type ContentWidth, useContentFrameStyle } from './ContentFrame';
import { DetailHeader, type DetailHeaderProps } from './DetailHeader';
import type { ScreenList } from './TabScreen';

export interface DetailScreenProps<Item> extends DetailHeaderProps {
  /** Use "wide" with Columns. */
  width?: ContentWidth;
  list?: ScreenList<Item>;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of a pushed screen. */
export function DetailScreen<Item>({
  width = 'narrow',
  list,
  footer,
  children,
  ...headerProps
}: DetailScreenProps<Item>): ReactElement {
  const { colors } = useTheme();
  const frameStyle = useContentFrameStyle(width);
  const homeBarClearance = { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <DetailHeader {...headerProps} />
      <FlatList
        data={list?.items}
        keyExtractor={list?.getKey}
        renderItem={({ item }) => <>{list?.renderItem(item)}</>}
        onEndReached={list?.onEndReached}
        ListHeaderComponent={<Stack>{children}</Stack>}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        contentContainerStyle={[frameStyle, footer ? styles.aboveFooter : homeBarClearance]}
      />
      {footer && (
        <ContentFrame width="narrow" style={[styles.footer, homeBarClearance]}>
          {footer}
        </ContentFrame>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  aboveFooter: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.sm },
});
