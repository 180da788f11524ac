import type { ReactElement } from 'react';
import { FighterSections } from '@/components/gym/fighter/FighterSections';
import { FighterSyncAge, FighterWarning, ThreadButton } from '@/components/gym/fighter/headerParts';
import { NoAccessCard } from '@/components/gym/NoAccessCard';
import { FighterFigures } from '@/components/gym/squad/FighterFigures';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useSquad } from '@/hooks/gym/useSquad';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function FighterDetailScreen({ route }: ScreenProps<'FighterDetail'>): ReactElement {
  const query = useSquad();
  const entry = query.data?.entries.find(({ fighter }) => fighter.id === route.params.fighterId);
  if (!query.data || !entry)
    return (
      <DetailScreen title={getText('gym.roles.fighter')}>
        <QueryView query={query}>{() => <NoAccessCard />}</QueryView>
      </DetailScreen>
    );
  return (
    <DetailScreen
      title={entry.fighter.name}
      subtitle={<FighterSyncAge entry={entry} />}
      action={<ThreadButton entry={entry} />}
    >
      <Card>
        <FighterFigures entry={entry} />
        <FighterWarning entry={entry} />
      </Card>
      <FighterSections gymId={query.data.gymId} entry={entry} />
    </DetailScreen>
  );
}
