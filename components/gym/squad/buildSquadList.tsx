import { Row, Stack } from '@/components/ui/layout/Stack';
import type { ScreenList } from '@/components/ui/screens/TabScreen';
import { SectionLabel } from '@/components/ui/text/SectionLabel';
import { getText } from '@/i18n/getText';
import { splitIntoChunks } from '@/lib/domain/gym/lists';
import type { SquadEntry } from '@/lib/domain/gym/squad';
import { LabelledListCard } from '../LabelledListCard';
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

/** Fighters who need attention get a card each. The others get rows, so that a large squad stays short. */
export function buildSquadList(
  entries: SquadEntry[],
  getItemProps: GetItemProps,
): ScreenList<SquadEntry[]> {
  const items = [
    ...entries.filter((entry) => entry.alert).map((entry) => [entry]),
    ...splitIntoChunks(
      entries.filter((entry) => !entry.alert),
      ROWS_PER_CARD,
    ),
  ];
  return {
    items,
    getKey: (chunk) => `card-${items.indexOf(chunk)}`,
    renderItem: (chunk) =>
      chunk[0]?.alert ? (
        <SquadCard {...getItemProps(chunk[0])} />
      ) : (
        <LabelledListCard
          label={getText('gym.squad.readiness')}
          accessory={<SectionLabel>{getText('gym.squad.overTarget')}</SectionLabel>}
        >
          {chunk.map((entry) => (
            <SquadRow key={entry.fighter.id} {...getItemProps(entry)} />
          ))}
        </LabelledListCard>
      ),
  };
}
