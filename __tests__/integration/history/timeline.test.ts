import {
  DEFAULT_TIMELINE_FILTER,
  listTimelinePage,
  TIMELINE_PAGE_SIZE,
} from '@/lib/db/history/timeline';
import { createChange } from '@/lib/db/records';
import { createTestSession, createTestWeighIn } from '../../helpers/records';
import { openTestRuntime } from '../../helpers/testRuntime';

let runtime;

beforeEach(async () => {
  runtime = await openTestRuntime();
  await runtime.records.applyChanges([
    createChange(
      'session',
      createTestSession({
        id: 'spar',
        type: 'sparring',
        startAt: '2027-01-10T18:00:00.000Z',
        sparringPartner: 'Óscar',
        notes: 'Good jab',
      }),
    ),
    createChange(
      'session',
      createTestSession({
        id: 'bag',
        startAt: '2027-01-12T07:30:00.000Z',
        notes: "100% effort, didn't stop [9]?",
      }),
    ),
    createChange('weigh_in', createTestWeighIn({ id: 'scale' })),
  ]);
});

const listPage = (filter, cursor = null) =>
  runtime.database.read((db) =>
    listTimelinePage(db, { ...DEFAULT_TIMELINE_FILTER, ...filter }, cursor),
  );
const listIds = async (filter) => (await listPage(filter)).map((entry) => entry.record.id);

describe('listTimelinePage', () => {
  it.each([
    [{}, ['bag', 'spar']],
    [{ includesWeighIns: true }, ['bag', 'scale', 'spar']],
    [{ sessionType: 'sparring' }, ['spar']],
    [{ dateRange: { startDate: '2027-01-11', endDate: '2027-01-12' } }, ['bag']],
  ])('filters by %j, newest first', async (filter, expected) => {
    expect(await listIds(filter)).toEqual(expected);
  });

  it.each([
    [' JAB  sparring ', ['spar']],
    ['óscar', ['spar']],
    ['%', ['bag']],
    ["didn't", ['bag']],
    ['[9]?', ['bag']],
    ['*', []],
  ])('searches for "%s" as plain text', async (searchText, expected) => {
    expect(await listIds({ searchText })).toEqual(expected);
  });

  it('pages through sessions with equal start times without repeats', async () => {
    await runtime.records.applyChanges(
      Array.from({ length: TIMELINE_PAGE_SIZE + 3 }, () =>
        createChange('session', createTestSession()),
      ),
    );

    const firstPage = await listPage({});
    const secondPage = await listPage({}, firstPage.at(-1).cursor);

    const ids = [...firstPage, ...secondPage].map((entry) => entry.record.id);
    expect([ids.length, new Set(ids).size]).toEqual([
      TIMELINE_PAGE_SIZE + 5,
      TIMELINE_PAGE_SIZE + 5,
    ]);
  });
});
