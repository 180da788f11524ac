import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { MODE_ICONS } from '@/constants/roadwork';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';
import { ROADWORK_MODES } from '@/lib/domain/session/session';

const ICON_SIZE = 28;

export function ModePicker({
  value,
  onChange,
}: {
  value: RoadworkMode;
  onChange: (mode: RoadworkMode) => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={getText('roadwork.setup.mode')} gap="sm">
      {ROADWORK_MODES.map((mode) => {
        const Icon = MODE_ICONS[mode];
        const isSelected = mode === value;
        const color = isSelected ? 'onAccent' : 'text';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            style={[styles.tile, { backgroundColor: isSelected ? colors.accent : colors.raised }]}
            onPress={() => onChange(mode)}
          >
            <Icon size={ICON_SIZE} color={colors[color]} />
            <AppText variant="cardTitle" color={color}>
              {getText(`common.modes.${mode}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.button,
  },
});
