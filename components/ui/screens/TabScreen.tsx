import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { SIZE, SPACING } from '@/constants/layout';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useAction } from '@/hooks/ui/useAction';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToastClearance } from '@/hooks/ui/useToastClearance';
import { Stack } from '../layout/Stack';
import { ContentFrame, useContentFrameStyle } from './ContentFrame';
import { DetailPane } from './DetailPane';
import { PageBackdrop, PageHeader, type PageHeaderProps } from './PageHeader';
import { ScreenStatusBar } from './ScreenStatusBar';

const FOOTER_HEIGHT = SIZE.largeButton + SPACING.sm;

/** A virtualized list that follows a screen's children. */
export interface ScreenList<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  onEndReached?: () => void;
}

interface TabScreenProps<Item> extends PageHeaderProps {
  /** Start with a card: the accent backdrop runs behind the first child. */
  children: ReactNode;
  list?: ScreenList<Item>;
  /** A second pane on a tablet, which scrolls by itself. Null keeps the pane empty. */
  detail?: ReactNode;
  /** The width of the first pane, as a multiple of the second. */
  listFlex?: number;
  /** For a detail that has its own list and input, and so must not scroll. */
  isDetailFixed?: boolean;
  /** One large Button, which stays above the tab bar. */
  footer?: ReactNode;
}

/** The frame of a tab: accent header, pull to sync, and room for the floating tab bar. */
export function TabScreen<Item>({
  children,
  list,
  detail,
  listFlex = 1,
  isDetailFixed,
  footer,
  ...headerProps
}: TabScreenProps<Item>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = useContentFrameStyle('wide');
  const refresh = useAction(useSyncStatus((status) => status.requestSync));
  const tabBarClearance = {
    paddingBottom: (useContext(BottomTabBarHeightContext) ?? insets.bottom) + SPACING.md,
  };
  useToastClearance(tabBarClearance.paddingBottom + (footer ? FOOTER_HEIGHT : 0));
  const header = <PageHeader {...headerProps} />;
  const isSplit = useIsTablet() && detail !== undefined;

  const scroller = (
    <FlatList
      data={list?.items}
      keyExtractor={list?.getKey}
      renderItem={({ item }) => (
        <View style={[styles.item, !isSplit && frameStyle]}>{list?.renderItem(item)}</View>
      )}
      onEndReached={list?.onEndReached}
      ListHeaderComponent={
        isSplit ? (
          <Stack>{children}</Stack>
        ) : (
          <>
            <PageBackdrop />
            <View style={frameStyle}>
              {header}
              {children}
            </View>
          </>
        )
      }
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          tintColor={colors.muted}
          onRefresh={refresh.run}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      removeClippedSubviews={false}
      style={styles.pane}
      contentContainerStyle={footer ? styles.aboveFooter : tabBarClearance}
    />
  );

  return (
    <View style={[styles.pane, { backgroundColor: colors.background }]}>
      <ScreenStatusBar isOnDark />
      <View style={{ paddingTop: insets.top, backgroundColor: colors.headerTop }}>
        <SyncIndicator />
      </View>
      {isSplit ? (
        <Stack isFlexible>
          <PageBackdrop />
          <View style={frameStyle}>{header}</View>
          <View style={[frameStyle, styles.panes]}>
            <View style={{ flex: listFlex }}>{scroller}</View>
            <DetailPane isFixed={isDetailFixed} contentStyle={tabBarClearance}>
              {detail}
            </DetailPane>
          </View>
        </Stack>
      ) : (
        scroller
      )}
      {footer && (
        <ContentFrame width="narrow" style={[styles.footer, tabBarClearance]}>
          {footer}
        </ContentFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  item: { paddingTop: SPACING.md },
  aboveFooter: { paddingBottom: SPACING.xs },
  footer: { paddingTop: SPACING.sm },
});
