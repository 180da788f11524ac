import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { SessionRow } from '@/components/history/SessionRow';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { useFighterSessions } from '@/hooks/gym/useFighter';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatRelativeDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { FighterPath } from '@/lib/sync/gym/pullFighters';
import type { FighterRecords } from '@/types/gym';

export function SessionsSection({
  path,
  records,
}: {
  path: FighterPath;
  records: FighterRecords;
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { sessions, hasMore, paging } = useFighterSessions(path, records);
  if (sessions.length === 0)
    return (
      <Card>
        <EmptyState
          icon={Dumbbell}
          color="violet"
          title={getText('gym.squad.noSessions')}
          message={getText('gym.fighter.emptyMessage')}
        />
      </Card>
    );
  return (
    <>
      <ListCard>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            dateText={formatRelativeDate(session.localDate, today)}
            onPress={() =>
              navigation.navigate('FighterSession', { fighterId: path.fighterId, session })
            }
          />
        ))}
      </ListCard>
      {hasMore && (
        <Button
          variant="secondary"
          label={getText('gym.fighter.earlierSessions')}
          isLoading={paging.isPending}
          onPress={paging.run}
        />
      )}
    </>
  );
}
