import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { NoteList } from '@/components/gym/fighter/NoteList';
import { NoAccessCard } from '@/components/gym/NoAccessCard';
import { Notice } from '@/components/ui/feedback/Notice';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useNotes } from '@/hooks/gym/useFighter';
import { useCurrentGym } from '@/hooks/gym/useGym';
import { getText } from '@/i18n/getText';
import type { FighterPath } from '@/lib/sync/gym/pullFighters';
import type { ScreenProps } from '@/types/navigation/root';

export function FormerFighterScreen({ route }: ScreenProps<'FormerFighter'>): ReactElement {
  const current = useCurrentGym();
  const fighter = current?.formerFighters.find(({ id }) => id === route.params.fighterId);
  return (
    <DetailScreen title={fighter?.name ?? getText('gym.roles.fighter')}>
      {current && fighter ? (
        <RetainedNotes gymId={current.gym.id} fighterId={fighter.id} />
      ) : (
        <NoAccessCard />
      )}
    </DetailScreen>
  );
}

function RetainedNotes(path: FighterPath): ReactElement {
  const query = useNotes(path);
  return (
    <>
      <Notice icon={Lock} message={getText('gym.notes.former')} />
      <NoteList isReadOnly query={query} />
    </>
  );
}
