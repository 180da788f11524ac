import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { MonthCalendar } from '@/components/ui/controls/MonthCalendar';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Row } from '@/components/ui/layout/Stack';
import { useFoodDates } from '@/hooks/nutrition/useFoodEntries';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { addLocalDays, type LocalDate } from '@/lib/domain/common/dates';

interface DayNavigationProps {
  localDate: LocalDate;
  today: LocalDate;
  onChange: (localDate: LocalDate) => void;
}

/** Header buttons that move between days. Next stays in the row on today, so that Previous never moves. */
export function DayNavigation(props: DayNavigationProps): ReactElement {
  const { localDate, today, onChange } = props;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <Row gap="xs">
      <IconButton
        variant="header"
        icon={ChevronLeft}
        label={getText('nutrition.day.previous')}
        onPress={() => onChange(addLocalDays(localDate, -1))}
      />
      <IconButton
        variant="header"
        icon={Calendar}
        label={getText('nutrition.day.choose')}
        onPress={() => setIsCalendarOpen(true)}
      />
      <IconButton
        variant="header"
        icon={ChevronRight}
        label={getText('nutrition.day.next')}
        isDisabled={localDate >= today}
        onPress={() => onChange(addLocalDays(localDate, 1))}
      />
      {isCalendarOpen && <CalendarSheet {...props} onClose={() => setIsCalendarOpen(false)} />}
    </Row>
  );
}

function CalendarSheet({
  localDate,
  today,
  onChange,
  onClose,
}: DayNavigationProps & { onClose: () => void }): ReactElement {
  const [selectedDate, setSelectedDate] = useState(localDate);
  const foodDates = useFoodDates(selectedDate).data;

  function showDate(date: LocalDate): void {
    onChange(date);
    onClose();
  }

  return (
    <Sheet
      title={getText('nutrition.day.choose')}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button
            variant="secondary"
            isFlexible
            label={getText('nutrition.day.backToToday')}
            onPress={() => showDate(today)}
          />
          <Button
            isFlexible
            label={getText('nutrition.day.show', { date: formatDate(selectedDate, 'dayMonth') })}
            onPress={() => showDate(selectedDate)}
          />
        </Row>
      }
    >
      <MonthCalendar
        selectedDate={selectedDate}
        getMarks={(date) =>
          foodDates?.includes(date)
            ? [{ color: 'orange', label: getText('nutrition.day.hasFood') }]
            : []
        }
        onSelect={(date) => setSelectedDate(date > today ? today : date)}
      />
    </Sheet>
  );
}
