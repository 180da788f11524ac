import { buildSession } from '@/lib/domain/session/session';

export const TEST_USER_ID = 'test-user';
export const TEST_NOW_MS = Date.parse('2027-01-12T08:00:00Z');

export function createTestProfile(fields = {}) {
  return {
    id: TEST_USER_ID,
    name: 'Alex Grant',
    role: 'fighter',
    dob: '2000-05-20',
    sex: 'male',
    heightCm: 178,
    maxHr: 200,
    restingHr: null,
    weightUnit: 'kg',
    distanceUnit: 'km',
    ...fields,
  };
}

export function createTestSession(fields = {}) {
  return buildSession({ id: crypto.randomUUID(), type: 'bag', ...fields }, TEST_NOW_MS);
}

export function createTestWeighIn(fields = {}) {
  return {
    id: crypto.randomUUID(),
    measuredAt: '2027-01-12T07:00:00.000Z',
    localDate: '2027-01-12',
    kg: 68.9,
    ...fields,
  };
}
