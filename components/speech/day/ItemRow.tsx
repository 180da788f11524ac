import type { ReactElement } from 'react';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useProfile } from '@/hooks/account/useProfile';
import { useCurrentGym } from '@/hooks/gym/useGym';
import { useToday } from '@/hooks/runtime/useClock';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { listFighters } from '@/lib/domain/gym/members';
import { getItemInstant, lacksFighters, type SpokenItem } from '@/lib/domain/speech/spokenItem';
import { AssumptionsLabel } from '../AssumptionsLabel';
import { describeItem, formatDayAndTime } from '../speechText';
import { ReviewRow } from './ReviewRow';

interface ItemRowProps {
  item: SpokenItem;
  onPress: () => void;
  onRemove: () => void;
}

export function ItemRow({ item, ...callbacks }: ItemRowProps): ReactElement {
  const today = useToday();
  const { details, ...heading } = describeItem(item, useProfile(), listFighters(useCurrentGym()));
  return (
    <ReviewRow
      {...heading}
      {...callbacks}
      subtitle={joinDetails(details, formatDayAndTime(getItemInstant(item), today))}
    >
      {item.type === 'session' && item.record.notes !== '' && (
        <AppText variant="caption">{item.record.notes}</AppText>
      )}
      <AssumptionsLabel assumptions={item.assumptions} />
      {lacksFighters(item) && (
        <Row>
          <StatusBadge tone="danger" label={getText('speech.review.pickFighters')} />
        </Row>
      )}
    </ReviewRow>
  );
}
