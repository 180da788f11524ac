import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { CAMP_STYLES } from '@/constants/camp';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import { useProfile } from '@/hooks/account/useProfile';
import { useGymRole } from '@/hooks/gym/useGym';
import { getText } from '@/i18n/getText';

export function ExampleList(): ReactElement {
  const { weightUnit, distanceUnit } = useProfile();
  const isCoach = useGymRole() === 'coach';
  return (
    <ListCard label={getText('speech.examples.label')}>
      <ListRow
        {...SESSION_TYPE_STYLES.roadwork}
        title={getText(`speech.examples.run.${distanceUnit}`)}
      />
      <ListRow {...NUTRITION_STYLES.food} title={getText('speech.examples.food')} />
      <ListRow {...CAMP_STYLES.weight} title={getText(`speech.examples.weight.${weightUnit}`)} />
      <ListRow {...NUTRITION_STYLES.water} title={getText('speech.examples.water')} />
      <ListRow
        {...SESSION_TYPE_STYLES.pads}
        title={getText(isCoach ? 'speech.examples.squadBooking' : 'speech.examples.booking')}
      />
    </ListCard>
  );
}
