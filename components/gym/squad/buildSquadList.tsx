import { ListCard } from '@/components/ui/layout/ListCard';
import { Row, Stack } from '@/components/ui/layout/Stack';
import type { ScreenList } from '@/components/ui/screens/TabScreen';
import { splitIntoChunks } from '@/lib/domain/gym/lists';
import type { SquadEntry } from '@/lib/domain/gym/squad';
import { SquadCard } from './SquadCard';
import { type SquadItemProps, SquadRow } from './SquadRow';

const CARDS_PER_LINE = 2;
const ROWS_PER_CARD = 10;

type GetItemProps = (entry: SquadEntry) => SquadItemProps;

export function buildSquadGrid(
  entries: SquadEntry[],
  getItemProps: GetItemProps,
): ScreenList<SquadEntry[]> {
  const items = splitIntoChunks(entries, CARDS_PER_LINE);
  return {
    items,
    getKey: (chunk) => `line-${items.indexOf(chunk)}`,
    renderItem: (chunk) => (
      <Row align="stretch">
        {chunk.map((entry) => (
          <Stack key={entry.fighter.id} isFlexible>
            <SquadCard {...getItemProps(entry)} />
          </Stack>
        ))}
        {chunk.length < CARDS_PER_LINE && <Stack isFlexible />}
      </Row>
    ),
  };
}

/** Fighters who need attention get cards of their own. */
export function buildSquadList(
  entries: SquadEntry[],
  getItemProps: GetItemProps,
): ScreenList<SquadEntry[]> {
  const groups = [
    entries.filter((entry) => entry.concern),
    entries.filter((entry) => !entry.concern),
  ];
  const items = groups.flatMap((group) => splitIntoChunks(group, ROWS_PER_CARD));
  return {
    items,
    getKey: (chunk) => `card-${items.indexOf(chunk)}`,
    renderItem: (chunk) => (
      <ListCard>
        {chunk.map((entry) => (
          <SquadRow key={entry.fighter.id} {...getItemProps(entry)} />
        ))}
      </ListCard>
    ),
  };
}
