import { useState } from 'react';
import type { LocalDate } from '@/lib/domain/common/dates';
import { useToday } from '../runtime/useClock';

/**
 * The date that a screen logs to. A selection expires at midnight, so that breakfast is never
 * logged to a day left open last night. `initialDate` defaults to today.
 */
export function useSelectedDate(
  initialDate?: LocalDate,
): [LocalDate, (localDate: LocalDate) => void] {
  const today = useToday();
  const [selection, setSelection] = useState({
    localDate: initialDate ?? today,
    selectedOn: today,
  });
  return [
    selection.selectedOn === today ? selection.localDate : today,
    (localDate) => setSelection({ localDate, selectedOn: today }),
  ];
}
