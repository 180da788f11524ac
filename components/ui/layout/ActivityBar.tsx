import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SHADOW } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { DARK_THEME, ThemeContext } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Row } from './Stack';

interface ActivityBarProps {
  title: string;
  /** The running clock. */
  value: ReactNode;
  color: ColorName;
  isPaused: boolean;
  onOpen: () => void;
  onTogglePause: () => void;
}

/** The compact form of a running timer or run, above the tab bar. */
export function ActivityBar({
  title,
  value,
  color,
  isPaused,
  onOpen,
  onTogglePause,
}: ActivityBarProps): ReactElement {
  const { colors } = DARK_THEME;
  return (
    <ThemeContext value={DARK_THEME}>
      <Row style={[styles.bar, { backgroundColor: colors.raised }]}>
        <Touchable style={styles.summary} onPress={onOpen}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="metricSmall">{value}</AppText>
        </Touchable>
        <IconButton
          variant="contrast"
          icon={isPaused ? Play : Pause}
          label={getText(isPaused ? 'common.resume' : 'common.pause')}
          onPress={onTogglePause}
        />
      </Row>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: 6,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.tabBar,
    boxShadow: SHADOW.floating,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  title: { flex: 1 },
});
