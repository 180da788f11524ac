import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { IconButton } from '../controls/IconButton';
import { Stack } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { ContentFrame } from './ContentFrame';
import { ScreenStatusBar } from './ScreenStatusBar';

export interface DetailHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** At most one IconButton. */
  action?: ReactNode;
  backIcon?: LucideIcon;
  backLabel?: string;
}

export function DetailHeader({
  title,
  subtitle,
  action,
  backIcon = ChevronLeft,
  backLabel = getText('common.back'),
}: DetailHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ContentFrame width="wide" style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <ScreenStatusBar isOnDark={isDark} />
      <IconButton icon={backIcon} label={backLabel} onPress={() => navigation.goBack()} />
      <Stack gap="none" isFlexible>
        <AppText role="heading" variant="cardTitle" isCentered numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted" isCentered numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Stack>
      <View style={styles.action}>{action}</View>
    </ContentFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.md },
  action: { width: SIZE.touchTarget },
});
