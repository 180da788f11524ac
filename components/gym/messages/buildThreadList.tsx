import { ListCard } from '@/components/ui/layout/ListCard';
import type { ScreenList } from '@/components/ui/screens/TabScreen';
import { splitIntoChunks } from '@/lib/domain/gym/lists';
import type { Thread } from '@/types/gym';
import { ThreadRow } from './ThreadRow';

const ROWS_PER_CARD = 20;

/** Splits `threads` into cards, so that a long list is virtualized. */
export function buildThreadList(
  threads: Thread[],
  onSelect: (threadId: string) => void,
  selectedId?: string,
): ScreenList<Thread[]> {
  const items = splitIntoChunks(threads, ROWS_PER_CARD);
  return {
    items,
    getKey: (chunk) => String(items.indexOf(chunk)),
    renderItem: (chunk) => (
      <ListCard>
        {chunk.map((thread) => (
          <ThreadRow
            key={thread.id}
            thread={thread}
            isSelected={thread.id === selectedId}
            onPress={() => onSelect(thread.id)}
          />
        ))}
      </ListCard>
    ),
  };
}
