import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/runtime/useClock';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatDate, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { listMonthWeeks, type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const MAX_DOT_COUNT = 3;

export interface CalendarMark {
  color: ColorName;
  label: string;
}

interface MonthCalendarProps {
  /** Its month is the one shown. */
  selectedDate: LocalDate;
  getMarks: (localDate: LocalDate) => CalendarMark[];
  onSelect: (localDate: LocalDate) => void;
}

export function MonthCalendar({
  selectedDate,
  getMarks,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const weeks = listMonthWeeks(selectedDate);
  const moveMonth = (monthCount: number): void =>
    onSelect(toLocalDate(addMonths(parseISO(selectedDate), monthCount)));
  return (
    <Card
      title={formatDate(selectedDate, 'month')}
      accessory={
        <Row gap="sm">
          <IconButton
            icon={ChevronLeft}
            label={getText('common.previousMonth')}
            onPress={() => moveMonth(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={getText('common.nextMonth')}
            onPress={() => moveMonth(1)}
          />
        </Row>
      }
    >
      <Stack gap="none" style={styles.grid}>
        <Row aria-hidden gap="none">
          {weeks[0]?.map((localDate) => (
            <AppText
              key={localDate}
              variant="label"
              color="muted"
              isCentered
              style={styles.weekday}
            >
              {formatDate(localDate, 'weekday').slice(0, 3)}
            </AppText>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} gap="none">
            {week.map((localDate) =>
              localDate.slice(0, 7) === selectedDate.slice(0, 7) ? (
                <DayCell
                  key={localDate}
                  localDate={localDate}
                  marks={getMarks(localDate)}
                  isSelected={localDate === selectedDate}
                  onSelect={onSelect}
                />
              ) : (
                <View key={localDate} style={styles.day} />
              ),
            )}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

interface DayCellProps extends Pick<MonthCalendarProps, 'onSelect'> {
  localDate: LocalDate;
  marks: CalendarMark[];
  isSelected: boolean;
}

function DayCell({ localDate, marks, isSelected, onSelect }: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const isToday = localDate === useToday();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(formatDate(localDate, 'long'), ...marks.map((mark) => mark.label))}
      style={[
        styles.day,
        isToday && { backgroundColor: colors.raised },
        isSelected && { backgroundColor: colors.accent },
      ]}
      onPress={() => onSelect(localDate)}
    >
      <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'}>
        {parseISO(localDate).getDate()}
      </AppText>
      <View style={styles.dots}>
        {marks.slice(0, MAX_DOT_COUNT).map((mark, index) => (
          <View
            key={index}
            style={[styles.dot, { backgroundColor: colors[isSelected ? 'onAccent' : mark.color] }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.sm },
  weekday: { flex: 1, paddingBottom: SPACING.xs },
  day: {
    flex: 1,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.smallButton,
  },
  dots: { flexDirection: 'row', gap: 2, height: 5 },
  dot: { width: 5, borderRadius: RADIUS.pill },
});
