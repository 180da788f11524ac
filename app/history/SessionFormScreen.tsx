import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { LockedFeature } from '@/components/account/LockedFeature';
import { SessionFields } from '@/components/log/SessionFields';
import { createSessionSchema, toSessionInput } from '@/components/log/sessionFormSchema';
import { SpokenSessionCard } from '@/components/speech/SpokenSessionCard';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useProfile } from '@/hooks/account/useProfile';
import { useServices, useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useSpokenSession } from '@/components/log/useSpokenSession';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import { buildSession } from '@/lib/domain/session/session';
import type { ScreenProps } from '@/types/navigation/root';
import type { Session } from '@/types/records';

export function SessionFormScreen({ route: { params } }: ScreenProps<'SessionForm'>): ReactElement {
  if ('draft' in params) return <NewSessionForm draft={params.draft} />;
  return (
    <RecordLoader type="session" id={params.sessionId}>
      {(session) => <SessionForm original={session} />}
    </RecordLoader>
  );
}

/** The Log form, already listening. The Speak tile opens it when the spoken day is locked. */
export function SpeakSessionScreen(): ReactElement {
  return <NewSessionForm draft={{}} startsListening />;
}

function NewSessionForm({
  draft,
  startsListening,
}: {
  draft: Partial<Session>;
  startsListening?: boolean;
}): ReactElement {
  const { clock, createId } = useServices();
  // The id is allocated once, so that saving twice writes one record.
  const [session] = useState(() => buildSession({ id: createId(), ...draft }, clock.now()));
  return <SessionForm original={session} isNew startsListening={startsListening} />;
}

interface SessionFormProps {
  original: Session;
  isNew?: boolean;
  startsListening?: boolean;
}

function SessionForm({ original, isNew = false, startsListening }: SessionFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { records, services } = useUserRuntime();
  const { distanceUnit } = useProfile();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(createSessionSchema(original, distanceUnit, services.clock)),
    defaultValues: toSessionInput(original, distanceUnit),
  });

  const spoken = useSpokenSession(form, original, isNew);

  async function saveSession(session: Session): Promise<void> {
    const source = isNew && spoken.text.trim() ? 'voice' : session.source;
    await records.saveRecord('session', { ...session, source });
    showToast({
      message: getText(isNew ? 'history.log.saved' : 'history.form.updated', {
        type: getText(`common.sessionTypes.${session.type}`),
      }),
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={getText(isNew ? 'history.form.newTitle' : 'history.form.editTitle')}
      onSubmit={saveSession}
    >
      <SpokenSessionCard spoken={spoken} isNew={isNew} startsListening={startsListening} />
      {startsListening && spoken.text === '' && <LockedFeature feature="spoken_day" />}
      <SessionFields isTypeFixed={original.source === 'gps'} />
    </FormScreen>
  );
}
