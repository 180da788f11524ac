import { describeLastSession, listFigures } from '@/components/gym/squad/squadText';
import { addLocalDays } from '@/lib/domain/common/dates';
import { filterSquad, rankSquad } from '@/lib/domain/gym/squad';
import { createSquadCamp, createSquadFighter } from '../../helpers/testGym';

const TODAY = '2027-01-12';

function createSessionFields(daysAgo) {
  return { lastSession: { type: 'bag', localDate: addLocalDays(TODAY, -daysAgo) } };
}

function createCutFields(kg, daysLeft) {
  return {
    latestWeighIn: { kg, localDate: TODAY },
    camps: [createSquadCamp(addLocalDays(TODAY, daysLeft))],
  };
}

function createEntry(fields) {
  return rankSquad([createSquadFighter(fields)], TODAY)[0];
}

const SQUAD = rankSquad(
  [
    { name: 'Zed', ...createSessionFields(0) },
    { name: 'Émile', ...createCutFields(70, 40) },
    { name: 'Inactive', ...createSessionFields(7) },
    { name: 'Low', latestReadiness: { score: 69, localDate: TODAY } },
    { name: 'Behind', ...createCutFields(67, 14) },
    { name: 'Unsafe', ...createCutFields(70, 10), ...createSessionFields(30) },
  ].map(createSquadFighter),
  TODAY,
);

describe('rankSquad', () => {
  it('sorts by alert, then by name', () => {
    expect(SQUAD.map(({ fighter }) => fighter.name)).toEqual([
      'Unsafe',
      'Behind',
      'Low',
      'Inactive',
      'Émile',
      'Zed',
    ]);
  });

  it.each([
    ['a session 6 days ago', createSessionFields(6)],
    ['a readiness of 70', { latestReadiness: { score: 70, localDate: TODAY } }],
    ['a new member without sessions', { lastSession: null, joinedAt: '2027-01-06T12:00:00Z' }],
    [
      'refuelling after the official weigh-in',
      { ...createCutFields(70, 0), camps: [{ ...createSquadCamp(TODAY), officialKg: 66 }] },
    ],
  ])('finds no alert in %s', (_description, fields) => {
    expect(createEntry(fields).alert).toBeNull();
  });

  it('does not show yesterday’s readiness', () => {
    expect(
      createEntry({ latestReadiness: { score: 40, localDate: '2027-01-11' } }).readinessScore,
    ).toBeNull();
  });
});

describe('filterSquad', () => {
  it.each([
    ['attention', '', ['Unsafe', 'Behind', 'Low', 'Inactive']],
    ['trainedToday', '', ['Zed']],
    ['inCamp', '', ['Unsafe', 'Behind', 'Émile']],
    ['inCamp', 'emi', ['Émile']],
  ])('applies %s with the search %j', (filter, searchText, expected) => {
    expect(filterSquad(SQUAD, filter, searchText).map(({ fighter }) => fighter.name)).toEqual(
      expected,
    );
  });
});

describe('listFigures', () => {
  it.each([
    [70, 'kg', '+4.0'],
    [66.01, 'kg', '+0.1'],
    [66, 'kg', '0.0'],
    [65.8, 'kg', '−0.2'],
    [70, 'st', '+8.9'],
  ])('shows %d kg against 66 kg in %s as %s', (kg, weightUnit, expected) => {
    expect(listFigures(createEntry(createCutFields(kg, 10)), weightUnit)[1].value).toBe(expected);
  });
});

describe('describeLastSession', () => {
  it.each([
    [-1, 'Bag, today'],
    [1, 'Bag, yesterday'],
    [3, 'Bag, 3 days ago'],
  ])('describes a session %i days ago', (daysAgo, expected) => {
    expect(describeLastSession(createEntry(createSessionFields(daysAgo)))).toBe(expected);
  });
});
