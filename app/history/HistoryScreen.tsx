import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { EmptyDay } from '@/components/history/EmptyDay';
import { EmptyTimeline } from '@/components/history/EmptyTimeline';
import { FilterSheet } from '@/components/history/FilterSheet';
import { HistoryActions, type HistoryView } from '@/components/history/HistoryActions';
import { SessionCalendar } from '@/components/history/SessionCalendar';
import { SessionPane } from '@/components/history/SessionPane';
import { TimelineDayCard } from '@/components/history/TimelineDayCard';
import { WeeklyLoadCard } from '@/components/trends/WeeklyLoadCard';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { TextField } from '@/components/ui/fields/TextField';
import { Card } from '@/components/ui/layout/Card';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useSessionCount } from '@/hooks/history/useSessions';
import { useTimeline } from '@/hooks/history/useTimeline';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { getText } from '@/i18n/getText';
import { DEFAULT_TIMELINE_FILTER, type TimelineFilter } from '@/lib/db/history/timeline';
import { SESSION_TYPES } from '@/lib/domain/session/session';

const TYPE_OPTIONS = [null, ...SESSION_TYPES];

export function HistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const today = useToday();
  const [filter, setFilter] = useState(DEFAULT_TIMELINE_FILTER);
  const [view, setView] = useState<HistoryView>('list');
  const [calendarDate, setCalendarDate] = useState(today);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const sessionCount = useSessionCount().data ?? 0;
  const timeline = useTimeline(
    view === 'calendar'
      ? { ...filter, dateRange: { startDate: calendarDate, endDate: calendarDate } }
      : filter,
  );

  const days = timeline.data ?? [];
  const sessions = days
    .flatMap((day) => day.entries)
    .flatMap((entry) => (entry.type === 'session' ? entry.record : []));
  const selectedSession = sessions.find((session) => session.id === selectedId) ?? sessions[0];
  const selectSession = (sessionId: string): void =>
    isTablet ? setSelectedId(sessionId) : navigation.navigate('SessionDetail', { sessionId });

  function updateFilter(fields: Partial<TimelineFilter>): void {
    setFilter({ ...filter, ...fields });
    // The calendar shows one day, so a date range needs the list.
    if (fields.dateRange && view === 'calendar') setView('list');
  }

  function selectView(nextView: HistoryView): void {
    setView(nextView);
    setCalendarDate(today);
    setFilter({
      ...filter,
      searchText: '',
      dateRange: nextView === 'calendar' ? null : filter.dateRange,
    });
  }

  return (
    <TabScreen
      title={getText('history.title')}
      caption={getText('history.sessionCount', { count: sessionCount })}
      actions={
        <HistoryActions
          view={view}
          filter={filter}
          onSelectView={selectView}
          onOpenFilter={() => setIsFilterOpen(true)}
        />
      }
      list={{
        items: days,
        getKey: (day) => day.localDate,
        renderItem: (day) => (
          <TimelineDayCard day={day} today={today} onSelectSession={selectSession} />
        ),
        onEndReached: () =>
          timeline.hasNextPage && timeline.fetchNextPage({ cancelRefetch: false }),
      }}
      detail={
        sessionCount > 0 ? (
          <>{selectedSession && <SessionPane session={selectedSession} />}</>
        ) : undefined
      }
    >
      {view === 'list' && <WeeklyLoadCard />}
      {view === 'calendar' && (
        <SessionCalendar
          selectedDate={calendarDate}
          sessionType={filter.sessionType}
          onSelect={setCalendarDate}
        />
      )}
      {view === 'search' && (
        <Card>
          <TextField
            autoFocus
            icon={Search}
            label={getText('common.search')}
            placeholder={getText('history.searchPlaceholder')}
            enterKeyHint="search"
            value={filter.searchText}
            onChangeText={(searchText) => updateFilter({ searchText })}
          />
        </Card>
      )}
      <ChipGroup
        label={getText('history.filters.type')}
        layout="scroll"
        options={TYPE_OPTIONS}
        value={filter.sessionType}
        getLabel={(type) => getText(type ? `common.sessionTypes.${type}` : 'history.filters.all')}
        onChange={(sessionType) => updateFilter({ sessionType })}
      />
      <QueryView query={timeline}>
        {() =>
          days.length === 0 &&
          (view === 'calendar' ? (
            <EmptyDay localDate={calendarDate} today={today} sessionType={filter.sessionType} />
          ) : (
            <EmptyTimeline
              hasSessions={sessionCount > 0}
              onClearFilter={() => setFilter(DEFAULT_TIMELINE_FILTER)}
            />
          ))
        }
      </QueryView>
      {isFilterOpen && (
        <FilterSheet
          filter={filter}
          onChange={updateFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </TabScreen>
  );
}
