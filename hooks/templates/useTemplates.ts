import type { UseQueryResult } from '@tanstack/react-query';
import { templates } from '@/lib/db/schema/timer';
import { listTemplates } from '@/lib/db/timer/templates';
import { TIMER_SETTINGS } from '@/lib/db/timer/timerValues';
import { DEFAULT_ROUND_SETUP } from '@/lib/domain/timer/roundSetup';
import { DEFAULT_STATION, type TemplateFeature } from '@/lib/domain/timer/templates';
import type { Template } from '@/types/records';
import { useFeatureGuard } from '../account/useAccount';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useLocalValue } from '../data/useLocalValue';
import { useAppNavigation } from '../ui/useAppNavigation';

const CIRCUIT_DRAFT: Omit<Template, 'id'> = {
  ...DEFAULT_ROUND_SETUP,
  name: '',
  type: 'circuit',
  stations: [DEFAULT_STATION, DEFAULT_STATION],
};

export function useTemplates(): UseQueryResult<Template[]> {
  return useDatabaseQuery({ queryKey: ['templates'], tables: [templates], read: listTemplates });
}

/** Returns a function that opens an empty circuit, a template of the current timer setup, or the paywall. */
export function useOpenNewTemplate(feature: TemplateFeature): () => void {
  const navigation = useAppNavigation();
  const runGuarded = useFeatureGuard(feature);
  const [{ type, roundCount, workSec, restSec } = TIMER_SETTINGS.defaultValue] =
    useLocalValue(TIMER_SETTINGS);
  const draft =
    feature === 'circuits'
      ? CIRCUIT_DRAFT
      : { name: '', type, roundCount, workSec, restSec, stations: null };
  return () => runGuarded(() => navigation.navigate('TemplateForm', { draft }));
}
