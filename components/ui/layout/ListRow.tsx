import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { IconTile } from './IconTile';
import { Stack } from './Stack';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. With `onPress`, it must not be a control. */
  trailing?: ReactNode;
  /** A control beside the pressable part of the row. */
  action?: ReactNode;
  titleColor?: ColorName;
  onPress?: () => void;
}

/** A row of a ListCard or RowList. */
export function ListRow({
  title,
  subtitle,
  icon,
  color = 'slate',
  leading,
  trailing,
  action,
  titleColor,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={color} />)}
      <Stack gap="none" isFlexible>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Stack>
      {trailing ?? (onPress && !action && <ChevronRight size={SIZE.icon} color={colors.muted} />)}
    </>
  );
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {onPress ? (
        <Touchable style={styles.content} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderTopWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: SPACING.sm,
  },
});
