import { and, between, desc, eq, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { LocalDate } from '@/lib/domain/common/dates';
import type { FoodEntry, Session, SessionType, WeighIn } from '@/types/records';
import type { QueryBuilder } from '../database';
import { weighIns } from '../schema/camp';
import { foodEntries } from '../schema/nutrition';
import { sessions } from '../schema/sessions';

export const TIMELINE_PAGE_SIZE = 25;
export const TIMELINE_TABLES = [sessions, foodEntries, weighIns];

export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface TimelineFilter {
  sessionType: SessionType | null;
  includesMeals: boolean;
  includesWeighIns: boolean;
  dateRange: DateRange | null;
  searchText: string;
}

export const DEFAULT_TIMELINE_FILTER: TimelineFilter = {
  sessionType: null,
  includesMeals: false,
  includesWeighIns: false,
  dateRange: null,
  searchText: '',
};

/** An entry's local date, instant and id. Entries sort by it, descending. */
export type TimelineCursor = [LocalDate, string, string];

export type TimelineEntry = { cursor: TimelineCursor } & (
  | { type: 'session'; record: Session }
  | { type: 'food_entry'; record: FoodEntry }
  | { type: 'weigh_in'; record: WeighIn }
);

interface TimelineSource {
  type: TimelineEntry['type'];
  table: (typeof TIMELINE_TABLES)[number];
  instantColumn: SQLiteColumn;
  searchColumns: SQLiteColumn[];
  condition?: SQL;
}

/** Returns the page of entries older than `cursor`. Its cost does not grow with the history. */
export async function listTimelinePage(
  db: QueryBuilder,
  filter: TimelineFilter,
  cursor: TimelineCursor | null,
): Promise<TimelineEntry[]> {
  const entries: TimelineEntry[] = [];
  for (const source of listSources(filter))
    entries.push(...(await listSourcePage(db, source, filter, cursor)));
  return entries
    .sort((first, second) => (first.cursor.join() < second.cursor.join() ? 1 : -1))
    .slice(0, TIMELINE_PAGE_SIZE);
}

function listSources({
  sessionType,
  includesMeals,
  includesWeighIns,
}: TimelineFilter): TimelineSource[] {
  const sources: TimelineSource[] = [
    {
      type: 'session',
      table: sessions,
      instantColumn: sessions.startAt,
      searchColumns: [sessions.type, sessions.mode, sessions.notes, sessions.sparringPartner],
      condition: sessionType ? eq(sessions.type, sessionType) : undefined,
    },
  ];
  if (includesMeals)
    sources.push({
      type: 'food_entry',
      table: foodEntries,
      instantColumn: foodEntries.consumedAt,
      searchColumns: [foodEntries.name],
    });
  if (includesWeighIns)
    sources.push({
      type: 'weigh_in',
      table: weighIns,
      instantColumn: weighIns.measuredAt,
      searchColumns: [weighIns.localDate],
    });
  return sources;
}

async function listSourcePage(
  db: QueryBuilder,
  source: TimelineSource,
  filter: TimelineFilter,
  cursor: TimelineCursor | null,
): Promise<TimelineEntry[]> {
  const { type, table, instantColumn } = source;
  const { dateRange } = filter;
  const words = filter.searchText.split(/\s+/).filter(Boolean);
  const rows = await db
    .select({ record: table, instant: sql<string>`${instantColumn}` })
    .from(table)
    .where(
      and(
        source.condition,
        dateRange ? between(table.localDate, dateRange.startDate, dateRange.endDate) : undefined,
        cursor ? sql`(${table.localDate}, ${instantColumn}, ${table.id}) < ${cursor}` : undefined,
        ...words.map((word) =>
          or(
            ...source.searchColumns.map(
              (column) => sql`${column} GLOB ${buildSearchPattern(word)}`,
            ),
          ),
        ),
      ),
    )
    .orderBy(desc(table.localDate), desc(instantColumn), desc(table.id))
    .limit(TIMELINE_PAGE_SIZE);
  return rows.map(
    ({ record, instant }) =>
      ({ type, record, cursor: [record.localDate, instant, record.id] }) as TimelineEntry,
  );
}

/** Builds a case-insensitive GLOB pattern. SQLite's LIKE ignores the case of ASCII letters only. */
function buildSearchPattern(word: string): string {
  const parts = [...word].map((character) => {
    const [lower, upper] = [character.toLowerCase(), character.toUpperCase()];
    return lower !== upper || '*?['.includes(character) ? `[${lower}${upper}]` : character;
  });
  return `*${parts.join('')}*`;
}
