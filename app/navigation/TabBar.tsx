import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActiveRunBar } from '@/components/roadwork/ActiveRunBar';
import { ActiveTimerBar } from '@/components/timer/ActiveTimerBar';
import { Touchable } from '@/components/ui/controls/Touchable';
import { CountBadge } from '@/components/ui/feedback/CountBadge';
import { AppText } from '@/components/ui/text/AppText';
import { SHADOW } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import type { Tab, TabSet } from './tabs';

const PLUS_BUTTON_SIZE = 50;

export function TabBar({
  state,
  navigation,
  insets,
  tabs,
  plusAction,
}: BottomTabBarProps & TabSet): ReactElement {
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const middleIndex = Math.ceil(tabs.length / 2);
  const renderTab = (tab: Tab): ReactElement => (
    <TabButton
      key={tab.name}
      tab={tab}
      isSelected={state.routes[state.index]?.name === tab.name}
      onPress={() => navigation.navigate(tab.name)}
    />
  );
  return (
    <View
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <ActiveTimerBar />
      <ActiveRunBar />
      <View
        style={[styles.bar, { backgroundColor: colors.tabBar, borderColor: colors.tabHighlight }]}
      >
        <View role="tablist" style={styles.group}>
          {tabs.slice(0, middleIndex).map(renderTab)}
        </View>
        {plusAction && (
          <Touchable
            aria-label={plusAction.label}
            style={[styles.plus, { backgroundColor: colors.onAccent }]}
            onPress={plusAction.onPress}
          >
            <Plus size={SPACING.xxl} strokeWidth={2.6} color={colors.onBright} />
          </Touchable>
        )}
        <View role="tablist" style={styles.group}>
          {tabs.slice(middleIndex).map(renderTab)}
        </View>
      </View>
    </View>
  );
}

function TabButton({
  tab,
  isSelected,
  onPress,
}: {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={[styles.tab, isSelected && { backgroundColor: colors.tabHighlight }]}
      onPress={onPress}
    >
      <View>
        <tab.icon size={SIZE.icon} strokeWidth={isSelected ? 2.5 : 1.8} color={colors.onAccent} />
        <View style={styles.badgeAnchor}>
          <CountBadge count={tab.badgeCount ?? 0} />
        </View>
      </View>
      <AppText variant="tab" color="onAccent" allowFontScaling={false} numberOfLines={1}>
        {tab.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 540,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: SIZE.tabBar,
    padding: SPACING.xs,
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
    boxShadow: SHADOW.floating,
  },
  group: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  badgeAnchor: { position: 'absolute', top: 0, right: -SPACING.sm },
  plus: {
    width: PLUS_BUTTON_SIZE,
    height: PLUS_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
