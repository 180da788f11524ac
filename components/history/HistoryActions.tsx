import Calendar from 'lucide-react-native/icons/calendar';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { getText } from '@/i18n/getText';
import type { TimelineFilter } from '@/lib/db/history/timeline';

export type HistoryView = 'list' | 'search' | 'calendar';

interface HistoryActionsProps {
  view: HistoryView;
  filter: TimelineFilter;
  onSelectView: (view: HistoryView) => void;
  onOpenFilter: () => void;
}

export function HistoryActions({
  view,
  filter,
  onSelectView,
  onOpenFilter,
}: HistoryActionsProps): ReactElement {
  const toggleView = (target: HistoryView): void => onSelectView(view === target ? 'list' : target);
  return (
    <>
      <IconButton
        variant="header"
        icon={view === 'search' ? X : Search}
        label={getText(view === 'search' ? 'history.closeSearch' : 'common.search')}
        onPress={() => toggleView('search')}
      />
      <IconButton
        variant="header"
        icon={view === 'calendar' ? List : Calendar}
        label={getText(view === 'calendar' ? 'history.calendar.close' : 'history.calendar.open')}
        onPress={() => toggleView('calendar')}
      />
      <IconButton
        variant="header"
        icon={SlidersHorizontal}
        label={getText('history.filters.title')}
        badgeCount={
          [filter.dateRange, filter.includesMeals, filter.includesWeighIns].filter(Boolean).length
        }
        onPress={onOpenFilter}
      />
    </>
  );
}
