import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { getText } from '@/i18n/getText';
import type { CurrentGym } from '@/types/gym';
import { JoinCodeCard } from '../membership/JoinCodeCard';

export function EmptySquad({
  current: { gym, membership },
}: {
  current: CurrentGym;
}): ReactElement {
  const isCoach = membership.role === 'coach';
  const explanation = (
    <Card>
      <EmptyState
        icon={Users}
        title={getText('gym.squad.emptyTitle')}
        message={getText(isCoach ? 'gym.squad.emptyCoach' : 'gym.squad.emptySpecialist')}
      />
    </Card>
  );
  return isCoach ? (
    <Columns first={explanation} second={<JoinCodeCard gym={gym} />} />
  ) : (
    explanation
  );
}
