import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SettingsButton } from '@/components/account/SettingsButton';
import { FighterPane } from '@/components/gym/fighter/FighterPane';
import { AwaitingSyncCard, GymGate } from '@/components/gym/GymGate';
import { NameSearchField } from '@/components/gym/NameSearchField';
import { buildSquadGrid, buildSquadList } from '@/components/gym/squad/buildSquadList';
import { EmptySquad } from '@/components/gym/squad/EmptySquad';
import { SquadSummary } from '@/components/gym/squad/SquadSummary';
import { TimerButton } from '@/components/gym/squad/TimerButton';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { IconButton } from '@/components/ui/controls/IconButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useGymName } from '@/hooks/gym/useGym';
import { type Squad, useSquad } from '@/hooks/gym/useSquad';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { filterSquad, SQUAD_FILTERS, type SquadFilter } from '@/lib/domain/gym/squad';
import type { CurrentGym } from '@/types/gym';

// Two columns of cards and the detail pane need three phone widths.
const GRID_MIN_WIDTH = 1080;

export function SquadScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const isGrid = useWindowDimensions().width >= GRID_MIN_WIDTH;
  const query = useSquad();
  const [filter, setFilter] = useState<SquadFilter>('all');
  // Undefined while the search field is closed.
  const [searchText, setSearchText] = useState<string>();
  const [selectedId, setSelectedId] = useState<string>();

  const entries = query.data?.entries ?? [];
  const matches = filterSquad(entries, filter, searchText);
  const selected = entries.find(({ fighter }) => fighter.id === selectedId) ?? entries[0];
  const isSearching = searchText !== undefined;
  const list = (isGrid ? buildSquadGrid : buildSquadList)(matches, (entry) => ({
    entry,
    isSelected: isTablet && entry === selected,
    onPress: () =>
      isTablet
        ? setSelectedId(entry.fighter.id)
        : navigation.navigate('FighterDetail', { fighterId: entry.fighter.id }),
  }));

  function clearFilters(): void {
    setFilter('all');
    setSearchText(undefined);
  }

  function renderHeader(current: CurrentGym, squad: Squad | null): ReactElement {
    if (!squad) return <AwaitingSyncCard />;
    if (entries.length === 0) return <EmptySquad current={current} />;
    return (
      <>
        {isSearching ? (
          <Card>
            <NameSearchField autoFocus value={searchText} onChangeText={setSearchText} />
          </Card>
        ) : (
          <SquadSummary squad={squad} isWide={isGrid} />
        )}
        <ChipGroup
          layout="scroll"
          label={getText('gym.squad.filter')}
          options={SQUAD_FILTERS}
          value={filter}
          getLabel={(option) => getText(`gym.squad.filters.${option}`)}
          onChange={setFilter}
        />
        {matches.length === 0 && <NoMatchesCard onClear={clearFilters} />}
      </>
    );
  }

  return (
    <TabScreen
      title={getText('gym.squad.title')}
      caption={joinDetails(
        useGymName(),
        isTablet && query.data && getText('gym.fighterCount', { count: entries.length }),
      )}
      actions={
        <>
          {entries.length > 0 && (
            <IconButton
              variant="header"
              icon={isSearching ? X : Search}
              label={getText(isSearching ? 'history.closeSearch' : 'common.search')}
              onPress={() => setSearchText(isSearching ? undefined : '')}
            />
          )}
          <TimerButton />
          <SettingsButton />
        </>
      }
      list={list}
      listFlex={isGrid ? 1.9 : 1}
      detail={
        query.data && selected ? (
          <FighterPane key={selected.fighter.id} gymId={query.data.gymId} entry={selected} />
        ) : undefined
      }
    >
      <GymGate>
        {(current) => (
          <QueryView query={query}>{(squad) => renderHeader(current, squad)}</QueryView>
        )}
      </GymGate>
    </TabScreen>
  );
}

function NoMatchesCard({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <Card>
      <EmptyState
        icon={SearchX}
        color="slate"
        title={getText('gym.squad.noMatchesTitle')}
        message={getText('gym.squad.noMatchesMessage')}
        action={{ label: getText('gym.squad.showAll'), onPress: onClear }}
      />
    </Card>
  );
}
