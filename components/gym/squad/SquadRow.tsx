import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useProfile } from '@/hooks/account/useProfile';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { SquadEntry } from '@/lib/domain/gym/squad';
import { FighterBadge } from './FighterBadge';
import { describeLastSession, listFigures } from './squadText';

// Equal widths in every row make the figures read as columns.
const COLUMN_WIDTHS = [36, 52, 36];

export interface SquadItemProps {
  entry: SquadEntry;
  isSelected: boolean;
  onPress: () => void;
}

/** The compact form of a fighter, for a narrow list. */
export function SquadRow({ entry, isSelected, onPress }: SquadItemProps): ReactElement {
  const { colors } = useTheme();
  const { weightUnit } = useProfile();
  return (
    <Touchable style={[styles.row, { borderColor: colors.border }]} onPress={onPress}>
      <Stack gap="xs" align="flex-start" isFlexible>
        <View style={styles.identity}>
          <AppText variant="rowTitle" color={isSelected ? 'accentText' : 'text'} numberOfLines={1}>
            {entry.fighter.name}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {describeLastSession(entry)}
          </AppText>
        </View>
        {entry.concern && <FighterBadge entry={entry} />}
      </Stack>
      {listFigures(entry, weightUnit).map(({ label, value, unit, color }, index) => (
        <View key={label} style={[styles.figure, { minWidth: COLUMN_WIDTHS[index] }]}>
          <AppText variant="metricSmall" color={value === null ? 'muted' : color}>
            {value ?? getText('common.noValue')}
          </AppText>
          <AppText variant="axis" color="muted">
            {unit ?? getText('gym.squad.readinessShort')}
          </AppText>
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  identity: { alignSelf: 'stretch' },
  figure: { alignItems: 'flex-end' },
});
