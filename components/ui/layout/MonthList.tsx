import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatDate } from '@/i18n/format';
import type { LocalDate } from '@/lib/domain/common/dates';

interface DatedRecord {
  id: string;
  localDate: LocalDate;
}

interface MonthListProps<T> {
  /** Oldest first. */
  records: readonly T[];
  describeMonth: (records: T[]) => string;
  renderRow: (record: T) => ReactNode;
}

/** Lists months, newest first. One is open at a time, so years of records render few rows. */
export function MonthList<T extends DatedRecord>({
  records,
  describeMonth,
  renderRow,
}: MonthListProps<T>): ReactElement {
  const { colors } = useTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(0);

  return (
    <ListCard>
      {[...groupByMonth(records)].map(([month, monthRecords], index) => {
        const isOpen = index === openIndex;
        const Chevron = isOpen ? ChevronUp : ChevronDown;
        return (
          <Fragment key={month}>
            <ListRow
              title={formatDate(month, 'month')}
              subtitle={describeMonth(monthRecords)}
              trailing={<Chevron size={SIZE.icon} color={colors.muted} />}
              onPress={() => setOpenIndex(isOpen ? null : index)}
            />
            {isOpen &&
              monthRecords.map((record) => (
                <Fragment key={record.id}>{renderRow(record)}</Fragment>
              ))}
          </Fragment>
        );
      })}
    </ListCard>
  );
}

/** The key is the first date of the month. */
function groupByMonth<T extends DatedRecord>(records: readonly T[]): Map<LocalDate, T[]> {
  const groups = new Map<LocalDate, T[]>();
  for (const record of [...records].reverse()) {
    const month = record.localDate.replace(/\d\d$/, '01');
    groups.set(month, [...(groups.get(month) ?? []), record]);
  }
  return groups;
}
