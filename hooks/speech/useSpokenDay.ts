import { getText } from '@/i18n/getText';
import { listCustomFoods } from '@/lib/db/nutrition/foods';
import { createChange } from '@/lib/db/records';
import { listFighters } from '@/lib/domain/gym/members';
import { convertCustomFood } from '@/lib/domain/nutrition/food';
import { parseDay, type ParsedDay } from '@/lib/domain/speech/parseDay';
import type { SpokenItem } from '@/lib/domain/speech/spokenItem';
import { useProfile } from '../account/useProfile';
import { useCurrentGym } from '../gym/useGym';
import { useUserRuntime } from '../runtime/useRuntime';
import { useShowToast } from '../ui/useShowToast';

/** Returns `parseDay` for this user's units, own foods and squad. */
export function useParseDay(): (transcript: string) => Promise<ParsedDay> {
  const { userId, database, services } = useUserRuntime();
  const { weightUnit } = useProfile();
  const gym = useCurrentGym();
  const isCoach = gym?.membership.role === 'coach';
  return async (transcript) => {
    const ownFoods = (await database.read(listCustomFoods)).map(convertCustomFood);
    return parseDay(transcript, {
      nowMs: services.clock.now(),
      createId: services.createId,
      weightUnit,
      coachId: isCoach ? userId : null,
      squad: isCoach ? listFighters(gym) : [],
      findFoods: async (name) => [...ownFoods, ...(await services.foodSource.find(name))],
    });
  };
}

/** The items keep their ids, so a retry after a failure writes nothing twice. */
export function useSaveDay(): (items: SpokenItem[]) => Promise<void> {
  const { records, gymWriter, reminderStore, services } = useUserRuntime();
  const showToast = useShowToast();
  return async (items) => {
    const gymBookings = items.flatMap((item) => (item.type === 'booking' ? item.record : []));
    await records.applyChanges(
      items.flatMap((item) =>
        item.type === 'booking' ? [] : createChange(item.type, item.record),
      ),
    );
    if (gymBookings.length > 0) await gymWriter.saveBookings(gymBookings);
    services.haptics.playHaptic('success');
    showToast({ message: getText('speech.day.saved', { count: items.length }) });
    if (items.some(({ record }) => 'reminderMin' in record && record.reminderMin.length > 0))
      void reminderStore.getState().requestPermission();
  };
}
