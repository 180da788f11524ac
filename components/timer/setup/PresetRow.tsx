import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatRounds } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { isSameRoundSetup, ROUND_PRESETS, type RoundSetup } from '@/lib/domain/timer/roundSetup';

export function PresetRow({
  setup,
  onChange,
}: {
  setup: RoundSetup;
  onChange: (setup: RoundSetup) => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      {ROUND_PRESETS.map((preset) => (
        <Touchable
          key={preset.id}
          style={[
            styles.preset,
            {
              backgroundColor: colors.card,
              borderColor: isSameRoundSetup(preset.setup, setup) ? colors.accentText : colors.card,
            },
          ]}
          onPress={() => onChange(preset.setup)}
        >
          <AppText variant="rowTitle">{formatRounds(preset.setup)}</AppText>
          <AppText variant="caption" color="muted">
            {getText(`timer.setup.presets.${preset.id}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  preset: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
  },
});
