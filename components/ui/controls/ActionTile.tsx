import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useControlColor } from '@/hooks/ui/useControlColor';
import { IconTile } from '../layout/IconTile';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

interface ActionTileProps {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  onPress: () => void;
}

/** An icon over a label. Tiles share the width of a Row. */
export function ActionTile({ label, icon, color, onPress }: ActionTileProps): ReactElement {
  const backgroundColor = useControlColor();
  return (
    <Touchable style={[styles.tile, { backgroundColor }]} onPress={onPress}>
      <IconTile icon={icon} color={color} />
      <AppText variant="badge" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
