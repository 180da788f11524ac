import { findPreviousSession } from '@/lib/db/heart-rate/previousSession';
import { createTestSession } from '../../helpers/records';
import { openTestRuntime } from '../../helpers/testRuntime';

const createSession = (day, fields) =>
  createTestSession({ startAt: `2027-01-0${day}T18:00:00.000Z`, avgHr: 150, ...fields });

describe('findPreviousSession', () => {
  it('returns the latest earlier session of the type that has heart rate', async () => {
    const { database, records } = await openTestRuntime();
    const [expected, session] = [createSession(2), createSession(5)];
    const others = [
      createSession(1),
      createSession(3, { type: 'pads' }),
      createSession(4, { avgHr: null }),
      createSession(6),
    ];
    for (const record of [expected, session, ...others])
      await records.saveRecord('session', record);

    const actual = await database.read((db) => findPreviousSession(db, session));

    expect(actual).toEqual(expected);
  });
});
