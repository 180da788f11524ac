import { getText } from '@/i18n/getText';
import type { Thread } from '@/types/gym';

/** Names the other side of `thread`, or both sides for a coach who supervises it. */
export function getThreadTitle(thread: Thread, userId: string): string {
  const { fighterId, fighterName, specialistId, specialistName, gymName } = thread;
  if (fighterId === userId) return specialistName ?? gymName;
  if (specialistName === null || specialistId === userId) return fighterName;
  return getText('gym.messages.supervisedTitle', { fighterName, specialistName });
}

export function describeReaders({ readerNames }: Thread): string {
  const lastName = readerNames.at(-1);
  if (lastName === undefined) return getText('gym.messages.onlyYou');
  const names = [getText('gym.messages.you'), ...readerNames.slice(0, -1)].join(', ');
  return getText('gym.messages.readers', { names, lastName });
}
