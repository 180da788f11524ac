import { addLocalDays } from '@/lib/domain/common/dates';
import { summarizeHealthSamples } from '@/lib/domain/readiness/healthSamples';
import { getReadinessDay } from '@/lib/domain/readiness/readinessDay';

export const TEST_DATE = '2027-01-12';

/** An 8-week camp that weighs in and fights `daysToFight` days after `today`. */
export function createTestCamp({ daysToFight = 40, today = TEST_DATE, ...fields } = {}) {
  const fightDate = addLocalDays(today, daysToFight);
  return {
    id: crypto.randomUUID(),
    opponent: 'Dani Okafor',
    startDate: addLocalDays(fightDate, -56),
    weighInDate: fightDate,
    fightDate,
    targetKg: 66,
    startKg: 71,
    weightClassId: null,
    phases: [],
    officialKg: null,
    result: null,
    ...fields,
  };
}

export function createTestReadiness({ daysAgo = 0, today = TEST_DATE, ...fields } = {}) {
  const hrvMetric = fields.hrvMs ? 'rmssd' : null;
  return { ...getReadinessDay([], addLocalDays(today, -daysAgo)), hrvMetric, ...fields };
}

/** Returns a local time on a day of January 2027, such as getJanuaryTime(11, '23:00'). */
export function getJanuaryTime(dayOfMonth, time) {
  return new Date(`2027-01-${dayOfMonth}T${time}`);
}

/** Reads the days around TEST_DATE from `healthStore`, as an import does. */
export async function readHealthEntries(healthStore) {
  const [startMs, endMs] = [11, 13].map((day) => getJanuaryTime(day, '00:00').getTime());
  return summarizeHealthSamples(
    await healthStore.readSamples({ startMs, endMs }),
    healthStore.hrvMetric,
  );
}
