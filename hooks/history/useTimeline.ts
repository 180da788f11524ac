import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  listTimelinePage,
  TIMELINE_PAGE_SIZE,
  TIMELINE_TABLES,
  type TimelineCursor,
  type TimelineEntry,
  type TimelineFilter,
} from '@/lib/db/history/timeline';
import type { LocalDate } from '@/lib/domain/common/dates';
import { useUserRuntime } from '../runtime/useRuntime';

export interface TimelineDay {
  localDate: LocalDate;
  entries: TimelineEntry[];
}

export function useTimeline(filter: TimelineFilter): UseInfiniteQueryResult<TimelineDay[]> {
  const { database } = useUserRuntime();
  return useInfiniteQuery({
    queryKey: ['timeline', filter],
    meta: { tables: TIMELINE_TABLES },
    initialPageParam: null as TimelineCursor | null,
    queryFn: ({ pageParam }) => database.read((db) => listTimelinePage(db, filter, pageParam)),
    getNextPageParam: (page) =>
      page.length === TIMELINE_PAGE_SIZE ? page.at(-1)?.cursor : undefined,
    select: groupByDay,
    placeholderData: keepPreviousData,
  });
}

function groupByDay({ pages }: { pages: TimelineEntry[][] }): TimelineDay[] {
  const days: TimelineDay[] = [];
  for (const entry of pages.flat()) {
    const lastDay = days.at(-1);
    if (lastDay?.localDate === entry.record.localDate) lastDay.entries.push(entry);
    else days.push({ localDate: entry.record.localDate, entries: [entry] });
  }
  return days;
}
