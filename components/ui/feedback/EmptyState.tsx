import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { Button } from '../controls/Button';
import { IconTile } from '../layout/IconTile';
import { Stack } from '../layout/Stack';
import { AppText } from '../text/AppText';

const TILE_SIZE = 60;

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Place it in a Card or a Sheet. */
export function EmptyState({
  icon,
  color = 'red',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" style={styles.container}>
      <Stack align="center" gap="sm">
        <IconTile icon={icon} color={color} size={TILE_SIZE} />
        <AppText role="heading" variant="cardTitle" isCentered>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: 340, paddingVertical: SPACING.md },
});
