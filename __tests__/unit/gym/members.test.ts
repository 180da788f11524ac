import {
  getGymRole,
  listMemberActions,
  matchesName,
  normalizeCode,
} from '@/lib/domain/gym/members';

describe('normalizeCode', () => {
  it.each(['abc234', ' ABC 234\n', 'abc-234'])('reads %j', (text) => {
    expect(normalizeCode(text)).toBe('ABC234');
  });
});

describe('matchesName', () => {
  it.each([
    ['', true],
    [' JOSE ', true],
    ["o'neill jos", true],
    ['oneill', true],
    ['jose smith', false],
    ['.*', false],
  ])('for %j is %s', (searchText, expected) => {
    expect(matchesName('José O’Neill', searchText)).toBe(expected);
  });
});

describe('getGymRole', () => {
  it('prefers the membership to the first-run role', () => {
    expect(getGymRole({ membership: { role: 'fighter' } }, 'coach')).toBe('fighter');
  });
});

describe('listMemberActions', () => {
  it.each([
    [false, { role: 'fighter' }, ['remove']],
    [false, { role: 'specialist' }, ['assign']],
    [false, { role: 'coach' }, []],
    [true, { role: 'specialist' }, ['assign', 'remove']],
    [true, { role: 'coach' }, ['transfer', 'remove']],
    [true, { role: 'coach', isOwner: true }, []],
  ])('with isOwner %s for %j', (isOwner, member, expected) => {
    expect(listMemberActions({ isOwner }, member)).toEqual(expected);
  });
});
