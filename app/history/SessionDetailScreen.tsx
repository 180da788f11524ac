import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { SessionDetails } from '@/components/history/SessionDetails';
import { getSessionSubtitle, getSessionTitle } from '@/components/history/sessionText';
import { IconButton } from '@/components/ui/controls/IconButton';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  return (
    <RecordLoader type="session" id={sessionId}>
      {(session) => (
        <DetailScreen
          title={getSessionTitle(session)}
          subtitle={getSessionSubtitle(session)}
          action={
            <IconButton
              icon={Pencil}
              label={getText('history.form.editTitle')}
              onPress={() => navigation.navigate('SessionForm', { sessionId })}
            />
          }
        >
          <SessionDetails session={session} onDeleted={() => navigation.goBack()} />
        </DetailScreen>
      )}
    </RecordLoader>
  );
}
