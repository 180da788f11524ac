import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Notice } from '@/components/ui/feedback/Notice';
import { formatRatePercent, getExcessQuantity } from '@/components/weight/weightText';
import { useProfile } from '@/hooks/account/useProfile';
import { useThreads } from '@/hooks/gym/useMessages';
import { useClockValue } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatAge, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { exceedsLimit, MAX_SAFE_WEEKLY_RATE } from '@/lib/domain/camp/makeWeight';
import { formatQuantity } from '@/lib/domain/common/weight';
import type { SquadEntry } from '@/lib/domain/gym/squad';

interface EntryProps {
  entry: SquadEntry;
}

export function FighterSyncAge({ entry: { fighter } }: EntryProps): string {
  const age = useClockValue((nowMs) => formatAge(nowMs - Date.parse(fighter.syncedAt)));
  return getText('gym.fighter.synced', { age });
}

export function ThreadButton({ entry: { fighter } }: EntryProps): ReactElement | null {
  const navigation = useAppNavigation();
  const thread = useThreads().find(
    ({ fighterId, canWrite }) => fighterId === fighter.id && canWrite,
  );
  if (!thread) return null;
  return (
    <IconButton
      icon={MessageCircle}
      label={getText('gym.fighter.message', { name: fighter.name })}
      badgeCount={thread.unreadCount}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    />
  );
}

/** Gives the figures behind an unsafe or late cut. It never urges a harder one. */
export function FighterWarning({ entry: { makeWeight } }: EntryProps): ReactElement | null {
  const { weightUnit } = useProfile();
  if (makeWeight?.status !== 'unsafe' && makeWeight?.status !== 'behind') return null;
  const { status, excessKg, daysLeft, weeklyRate, staleAgeDays } = makeWeight;
  const kind = exceedsLimit(weeklyRate, MAX_SAFE_WEEKLY_RATE) ? status : 'finishing';
  const figures = getText('gym.fighter.cutFigures', {
    weight: formatQuantity(getExcessQuantity(excessKg, weightUnit)),
    count: daysLeft,
    rate: formatRatePercent(weeklyRate),
  });
  return (
    <Notice
      tone={status === 'unsafe' ? 'danger' : 'warning'}
      title={joinDetails(
        getText(`gym.fighter.warnings.${kind}.title`),
        staleAgeDays !== null && getText('camp.makeWeight.stale', { count: staleAgeDays }),
      )}
      message={`${figures} ${getText(`gym.fighter.warnings.${kind}.advice`)}`}
    />
  );
}
