import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import { getText } from '@/i18n/getText';
import { Row } from '../layout/Stack';
import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

// Splits "10 st 7" into numeral, unit and numeral.
const STONE_UNIT_PATTERN = / (st) /;

interface MetricProps {
  label?: string;
  /** Null shows a dash without the unit. */
  value: string | number | null;
  unit?: string;
  variant?: Extract<TextVariant, `metric${string}`>;
  color?: ColorName;
}

/** A heavy numeral with a small unit, under an optional label. */
export function Metric({
  label,
  value,
  unit,
  variant = 'metric',
  color,
}: MetricProps): ReactElement {
  const valueText = value ?? getText('common.noValue');
  const unitText = value === null ? undefined : unit;
  return (
    <View accessible role="group" aria-label={[label, valueText, unitText].join(' ').trim()}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <Row gap="xs" align="baseline">
        {[...String(valueText).split(STONE_UNIT_PATTERN), ...(unitText ? [unitText] : [])].map(
          (text, index) =>
            index % 2 === 0 ? (
              <AppText key={index} variant={variant} color={value === null ? 'muted' : color}>
                {text}
              </AppText>
            ) : (
              <AppText key={index} variant="captionStrong" color="muted">
                {text}
              </AppText>
            ),
        )}
      </Row>
    </View>
  );
}
