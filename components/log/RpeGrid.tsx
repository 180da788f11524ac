import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { type ColorName, getTint } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText, type TextKey } from '@/i18n/getText';

const RPE_ROWS = [
  [1, 2, 3, 4],
  [5, 6, 7],
  [8, 9, 10],
];

export function getRpeText(rpe: number): string {
  return getText(`history.effort.levels.${rpe}` as TextKey);
}

/** One large target per RPE, for a fighter who still has gloves on. */
export function RpeGrid({ onSelect }: { onSelect: (rpe: number) => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack gap="sm">
      {RPE_ROWS.map((values) => (
        <Row key={values[0]} gap="sm">
          {values.map((rpe) => (
            <Touchable
              key={rpe}
              aria-label={`${getText('history.details.rpe', { rpe })}, ${getRpeText(rpe)}`}
              style={[
                styles.cell,
                {
                  backgroundColor: getTint(
                    colors[`zone${Math.ceil(rpe / 2)}` as ColorName],
                    'medium',
                  ),
                },
              ]}
              onPress={() => onSelect(rpe)}
            >
              <AppText variant="metric">{rpe}</AppText>
              <AppText variant="badge" numberOfLines={1}>
                {getRpeText(rpe)}
              </AppText>
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: SIZE.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
