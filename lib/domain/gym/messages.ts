import type { Message, MessagePage, Thread } from '@/types/gym';

/** Keeps the older messages of `cached` only when it overlaps `latest`, so that a thread has no gap. */
export function mergeLatestPage(cached: MessagePage | null, latest: MessagePage): MessagePage {
  const oldestId = latest.messages.at(-1)?.id;
  const overlapIndex = cached?.messages.findIndex(({ id }) => id === oldestId) ?? -1;
  if (!cached || !latest.hasMore || overlapIndex < 0) return latest;
  return {
    messages: [...latest.messages, ...cached.messages.slice(overlapIndex + 1)],
    hasMore: cached.hasMore,
  };
}

/** Adds a message that the server has accepted. `cached` is dropped when messages are missing before it. */
export function addSentMessage(cached: MessagePage | null, message: Message): MessagePage {
  const newestSeq = cached?.messages[0]?.seq ?? 0;
  if (!cached || message.seq > newestSeq + 1)
    return { messages: [message], hasMore: message.seq > 1 };
  return message.seq <= newestSeq ? cached : { ...cached, messages: [message, ...cached.messages] };
}

/** Sorts by the last message, newest first. Empty threads keep their order at the end. */
export function sortThreads(threads: Thread[]): Thread[] {
  const getActivityMs = ({ lastMessage }: Thread): number =>
    lastMessage ? Date.parse(lastMessage.sentAt) : 0;
  return [...threads].sort((first, second) => getActivityMs(second) - getActivityMs(first));
}
