import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/layout/Avatar';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { FighterBadge } from './FighterBadge';
import { FighterFigures } from './FighterFigures';
import type { SquadItemProps } from './SquadRow';
import { describeLastSession } from './squadText';

const BORDER_WIDTH = 2;

export function SquadCard({ entry, isSelected, onPress }: SquadItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card
      style={[styles.card, { borderColor: isSelected ? colors.accentText : colors.card }]}
      onPress={onPress}
    >
      <Row gap="sm">
        <Avatar name={entry.fighter.name} />
        <Stack gap="none" isFlexible>
          <AppText variant="rowTitle" numberOfLines={2}>
            {entry.fighter.name}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {describeLastSession(entry)}
          </AppText>
        </Stack>
        <FighterBadge entry={entry} />
      </Row>
      <View style={[styles.figures, { borderColor: colors.border }]}>
        <FighterFigures entry={entry} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER_WIDTH, padding: SPACING.lg - BORDER_WIDTH },
  figures: { borderTopWidth: 1, paddingTop: SPACING.md },
});
