import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { Session } from '@/types/records';
import { SessionDetails } from './SessionDetails';
import { getSessionSubtitle, getSessionTitle } from './sessionText';

/** The detail pane beside History on a tablet. */
export function SessionPane({ session }: { session: Session }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Card>
        <Row>
          <Stack gap="none" isFlexible>
            <AppText role="heading" variant="pageTitle">
              {getSessionTitle(session)}
            </AppText>
            <AppText variant="caption" color="muted">
              {getSessionSubtitle(session)}
            </AppText>
          </Stack>
          <IconButton
            icon={Pencil}
            label={getText('history.form.editTitle')}
            onPress={() => navigation.navigate('SessionForm', { sessionId: session.id })}
          />
        </Row>
      </Card>
      <SessionDetails session={session} />
    </>
  );
}
