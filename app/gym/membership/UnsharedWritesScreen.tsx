import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useDiscardWrite, useRejectedWrites } from '@/hooks/gym/useRejectedWrites';
import { formatDate, formatTime, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { QueuedWrite } from '@/lib/db/gym/writeQueue';
import { toLocalDate } from '@/lib/domain/common/dates';
import type { Booking } from '@/types/gym';

/** Keeps a refused write readable after its fighter, thread or gym has left the other screens. */
export function UnsharedWritesScreen(): ReactElement {
  const query = useRejectedWrites();
  return (
    <DetailScreen
      title={getText('gym.unsent.title')}
      list={{
        items: query.data ?? [],
        getKey: ({ id }) => id,
        renderItem: (write) => <WriteCard write={write} />,
      }}
    >
      <QueryView query={query}>
        {(writes) =>
          writes.length > 0 ? (
            <Notice message={getText('gym.unsent.explanation')} />
          ) : (
            <Card>
              <EmptyState
                icon={CloudCheck}
                color="green"
                title={getText('gym.unsent.emptyTitle')}
                message={getText('gym.unsent.emptyMessage')}
              />
            </Card>
          )
        }
      </QueryView>
    </DetailScreen>
  );
}

function WriteCard({ write }: { write: QueuedWrite }): ReactElement | null {
  const discard = useDiscardWrite();
  const { type, payload, updatedAt } = write;
  if (type === 'read_position') return null;
  return (
    <Card
      label={joinDetails(getText(`sync.writeTypes.${type}`), formatDate(toLocalDate(updatedAt)))}
    >
      <AppText selectable>{type === 'booking' ? describeBooking(payload) : payload.text}</AppText>
      <Button
        variant="danger"
        size="small"
        label={getText('common.discard.confirm')}
        onPress={() => discard.run(write)}
      />
    </Card>
  );
}

function describeBooking({ type, startAt, venue }: Booking): string {
  return joinDetails(
    getText(`common.sessionTypes.${type}`),
    formatDate(toLocalDate(Date.parse(startAt))),
    formatTime(startAt),
    venue,
  );
}
