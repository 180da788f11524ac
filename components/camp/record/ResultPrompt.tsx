import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { CAMP_STYLES } from '@/constants/camp';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { findCampAwaitingResult } from '@/lib/domain/camp/camp';
import type { Camp } from '@/types/records';

/** Asks for the official weight, and from the fight date for the result. */
export function ResultPrompt({ camps }: { camps: Camp[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const camp = findCampAwaitingResult(camps, today);
  if (!camp) return null;

  const isWeighInDue = today === camp.weighInDate && camp.officialKg === null;
  const step = isWeighInDue || today < camp.fightDate ? 'weight' : 'result';
  return (
    <ListCard>
      <ListRow
        {...CAMP_STYLES[step === 'weight' ? 'weight' : 'camp']}
        title={getText(`camp.result.prompts.${step}.title`)}
        subtitle={getText(`camp.result.prompts.${step}.message`)}
        onPress={() => navigation.navigate('CampResultForm', { campId: camp.id })}
      />
    </ListCard>
  );
}
