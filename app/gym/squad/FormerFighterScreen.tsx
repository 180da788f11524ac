import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { NoteList } from '@/components/gym/fighter/NoteList';
import { Notice } from '@/components/ui/feedback/Notice';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useNotes } from '@/hooks/gym/useFighter';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function FormerFighterScreen({ route }: ScreenProps<'FormerFighter'>): ReactElement {
  const { name, ...path } = route.params;
  return (
    <DetailScreen title={name}>
      <Notice icon={Lock} message={getText('gym.notes.former')} />
      <NoteList isReadOnly query={useNotes(path)} />
    </DetailScreen>
  );
}
