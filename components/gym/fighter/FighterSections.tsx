import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { Notice } from '@/components/ui/feedback/Notice';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { useFighterRecords, useNotes } from '@/hooks/gym/useFighter';
import { useCurrentMinuteMs } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatAge } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { SquadEntry } from '@/lib/domain/gym/squad';
import type { FighterRecords } from '@/types/gym';
import { FighterReadiness } from './FighterReadiness';
import { FoodSection } from './FoodSection';
import { NoteList } from './NoteList';
import { SessionsSection } from './SessionsSection';
import { WeightSection } from './WeightSection';

const SECTIONS = ['sessions', 'weight', 'food', 'notes'] as const;

export interface FighterProps {
  gymId: string;
  entry: SquadEntry;
}

export function FighterSections({ gymId, entry }: FighterProps): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useCurrentMinuteMs();
  const path = { gymId, fighterId: entry.fighter.id };
  const recordsQuery = useFighterRecords(path);
  const notesQuery = useNotes(path);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('sessions');
  const cached = recordsQuery.data;

  function renderRecords(records: FighterRecords): ReactElement {
    if (section === 'weight') return <WeightSection entry={entry} weighIns={records.weighIns} />;
    if (section === 'food' && records.nutrition) return <FoodSection {...records.nutrition} />;
    return (
      <>
        <FighterReadiness days={records.readinessDays} />
        <SessionsSection path={path} records={records} />
      </>
    );
  }

  return (
    <>
      <ChipGroup
        layout="fill"
        label={getText('gym.fighter.section')}
        options={SECTIONS.filter((option) => option !== 'food' || cached?.value.nutrition)}
        value={section}
        getLabel={(option) => getText(`gym.fighter.sections.${option}`)}
        onChange={setSection}
      />
      {cached && recordsQuery.error !== null && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={getText('gym.squad.outOfDate', { age: formatAge(nowMs - cached.fetchedAtMs) })}
        />
      )}
      {section === 'notes' ? (
        <>
          <Button
            variant="secondary"
            icon={NotebookPen}
            label={getText('gym.notes.add')}
            onPress={() => navigation.navigate('NoteForm', { fighterId: path.fighterId })}
          />
          <NoteList query={notesQuery} />
        </>
      ) : (
        <QueryView query={recordsQuery}>{({ value }) => renderRecords(value)}</QueryView>
      )}
    </>
  );
}
