import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { RoundList } from '@/components/analysis/RoundList';
import { NoAccessCard } from '@/components/gym/NoAccessCard';
import { SessionNotes } from '@/components/history/SessionDetails';
import { SessionRow } from '@/components/history/SessionRow';
import { SessionSummaryCard } from '@/components/history/SessionSummaryCard';
import { getSessionSubtitle } from '@/components/history/sessionText';
import { Notice } from '@/components/ui/feedback/Notice';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useCurrentGym } from '@/hooks/gym/useGym';
import { getText } from '@/i18n/getText';
import { listFighters } from '@/lib/domain/gym/members';
import type { ScreenProps } from '@/types/navigation/root';

export function FighterSessionScreen({ route }: ScreenProps<'FighterSession'>): ReactElement {
  const { fighterId, session } = route.params;
  const fighter = listFighters(useCurrentGym()).find(({ userId }) => userId === fighterId);
  if (!fighter)
    return (
      <DetailScreen title={getText('gym.roles.fighter')}>
        <NoAccessCard />
      </DetailScreen>
    );
  const hasRounds = session.rounds.length > 0;
  const summary = (
    <>
      <ListCard>
        <SessionRow session={session} />
      </ListCard>
      <SessionSummaryCard session={session} />
      <SessionNotes session={session} />
      {session.source === 'gps' && (
        <Notice icon={EyeOff} message={getText('gym.fighter.privateMap')} />
      )}
    </>
  );
  return (
    <DetailScreen
      title={fighter.name}
      subtitle={getSessionSubtitle(session)}
      width={hasRounds ? 'wide' : 'narrow'}
    >
      {hasRounds ? (
        <Columns first={summary} second={<RoundList rounds={session.rounds} />} />
      ) : (
        summary
      )}
    </DetailScreen>
  );
}
