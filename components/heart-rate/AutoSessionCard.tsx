import type { ReactElement } from 'react';
import { useAutoSessions } from '@/hooks/heart-rate/useAutoSessions';
import { DraftCard } from './auto-timing/DraftCard';
import { RecordingCard } from './auto-timing/RecordingCard';

/** Shows the session that the strap is timing, and the newest draft. */
export function AutoSessionCard(): ReactElement {
  const sessions = useAutoSessions();
  const recording = sessions.find(({ status }) => status === 'recording');
  const draft = sessions.findLast(({ status }) => status === 'draft');
  return (
    <>
      {recording && <RecordingCard session={recording} />}
      {draft && <DraftCard key={draft.id} draft={draft} />}
    </>
  );
}
