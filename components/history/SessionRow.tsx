import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Metric } from '@/components/ui/text/Metric';
import { MODE_ICONS } from '@/constants/roadwork';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import { useProfile } from '@/hooks/account/useProfile';
import { formatTime, getDurationQuantity, joinDetails, preventDetailWrapping } from '@/i18n/format';
import type { Session } from '@/types/records';
import { getSessionDetails, getSessionTitle } from './sessionText';

interface SessionRowProps {
  session: Session;
  /** For a list that has no day headings. */
  dateText?: string;
  onPress?: () => void;
}

export function SessionRow({ session, dateText, onPress }: SessionRowProps): ReactElement {
  const { distanceUnit } = useProfile();
  return (
    <ListRow
      {...SESSION_TYPE_STYLES[session.type]}
      {...(session.mode && { icon: MODE_ICONS[session.mode] })}
      title={getSessionTitle(session)}
      subtitle={
        preventDetailWrapping(joinDetails(dateText, getSessionDetails(session, distanceUnit))) ||
        formatTime(session.startAt)
      }
      trailing={<Metric variant="metricSmall" {...getDurationQuantity(session.durationSec)} />}
      onPress={onPress}
    />
  );
}
