import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';

interface ReviewRowProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  subtitle: string;
  onPress: () => void;
  onRemove: () => void;
  children?: ReactNode;
}

/** Unlike ListRow, it truncates nothing, because every value must be seen before it is saved. */
export function ReviewRow({
  icon,
  color,
  title,
  subtitle,
  onPress,
  onRemove,
  children,
}: ReviewRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.row, { borderColor: colors.border }]}>
      <Touchable style={styles.content} onPress={onPress}>
        <Row>
          <IconTile icon={icon} color={color} />
          <Stack gap="xs" isFlexible>
            <Stack gap="none">
              <AppText variant="rowTitle">{title}</AppText>
              <AppText variant="caption" color="muted">
                {subtitle}
              </AppText>
            </Stack>
            {children}
          </Stack>
        </Row>
      </Touchable>
      <IconButton
        icon={X}
        label={getText('speech.review.remove', { name: title })}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  content: { flex: 1, paddingVertical: SPACING.md },
});
