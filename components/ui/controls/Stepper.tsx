import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getText } from '@/i18n/getText';
import { clampToRange, type Range } from '@/lib/domain/common/numbers';
import { ListRow } from '../layout/ListRow';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  range: Range;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A list row that moves `value` to the next multiple of `step`. */
export function Stepper({
  label,
  value,
  range,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const lowerValue = clampToRange((Math.ceil(value / step) - 1) * step, range);
  const higherValue = clampToRange((Math.floor(value / step) + 1) * step, range);
  return (
    <ListRow
      title={label}
      action={
        <Row role="group" aria-label={label} gap="xs">
          <IconButton
            icon={Minus}
            label={getText('common.decrease', { label })}
            isDisabled={value <= range.min}
            onPress={() => onChange(lowerValue)}
          />
          <AppText aria-live="polite" variant="metric" isCentered style={styles.value}>
            {formatValue(value)}
          </AppText>
          <IconButton
            icon={Plus}
            label={getText('common.increase', { label })}
            isDisabled={value >= range.max}
            onPress={() => onChange(higherValue)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 84 },
});
