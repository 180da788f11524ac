import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { SessionAnalysis } from '@/components/analysis/SessionAnalysis';
import { RoadworkDetails } from '@/components/roadwork/RoadworkDetails';
import { ShareRouteButton } from '@/components/transfer/ShareRouteButton';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { AppText } from '@/components/ui/text/AppText';
import { useDeleteRecord } from '@/hooks/data/useRecords';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import type { Session } from '@/types/records';
import { SessionSummaryCard } from './SessionSummaryCard';

/** The cards of one of the user's own sessions. */
export function SessionDetails({
  session,
  onDeleted,
}: {
  session: Session;
  onDeleted?: () => void;
}): ReactElement {
  const deleteRecord = useDeleteRecord();
  const deletion = useAction(async () => {
    await deleteRecord('session', session.id, getText('history.detail.deleted'));
    onDeleted?.();
  });
  return (
    <>
      {session.type === 'roadwork' ? (
        <RoadworkDetails session={session} />
      ) : (
        <>
          <SessionSummaryCard session={session} />
          <SessionAnalysis session={session} />
        </>
      )}
      <SessionNotes session={session} />
      <ShareRouteButton session={session} />
      <Button
        variant="danger"
        icon={Trash}
        label={getText('history.detail.delete')}
        onPress={deletion.run}
      />
    </>
  );
}

export function SessionNotes({
  session: { sparringPartner, notes },
}: {
  session: Session;
}): ReactElement {
  return (
    <>
      {Boolean(sparringPartner) && (
        <Card label={getText('history.detail.partner')}>
          <AppText variant="cardTitle">{sparringPartner}</AppText>
        </Card>
      )}
      {notes !== '' && (
        <Card label={getText('history.detail.notes')}>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
    </>
  );
}
