import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { CurrentGym } from '@/types/gym';

export function FormerFightersCard({
  current: { formerFighters },
}: {
  current: CurrentGym;
}): ReactElement | null {
  const navigation = useAppNavigation();
  if (formerFighters.length === 0) return null;
  return (
    <ListCard label={getText('gym.members.former')}>
      {formerFighters.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={NotebookPen}
          title={name}
          onPress={() => navigation.navigate('FormerFighter', { fighterId: id })}
        />
      ))}
    </ListCard>
  );
}
