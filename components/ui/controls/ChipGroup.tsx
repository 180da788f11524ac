import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { Row } from '../layout/Stack';
import { Chip } from './Chip';

export interface ChipGroupProps<T> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly T[];
  getLabel: (option: T) => string;
  value: T | undefined;
  /** `scroll` runs to the edge of a phone's screen; `fill` shares one line; `grid` has four per line. */
  layout?: 'wrap' | 'scroll' | 'fill' | 'grid';
  onChange: (option: T) => void;
}

/** A single choice. */
export function ChipGroup<T>({
  label,
  options,
  getLabel,
  value,
  layout = 'wrap',
  onChange,
}: ChipGroupProps<T>): ReactElement {
  const isScrollable = !useIsTablet() && layout === 'scroll';
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" wraps={layout !== 'fill' && !isScrollable}>
      {options.map((option) => (
        <Chip
          key={getLabel(option)}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          sizing={layout === 'fill' || layout === 'grid' ? layout : undefined}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
});
