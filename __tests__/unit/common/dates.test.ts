import {
  countDaysBetween,
  getAgeYears,
  listMonthWeeks,
  toLocalDate,
} from '@/lib/domain/common/dates';

describe('dates', () => {
  it.each(['00:00', '23:59'])('counts 14 days across a clock change at %s', (time) => {
    expect(countDaysBetween(toLocalDate(new Date(`2027-03-27T${time}`)), '2027-04-10')).toBe(14);
  });

  it('uses the local date, not the UTC date', () => {
    expect(toLocalDate(new Date('2027-04-04T23:30:00Z'))).toBe('2027-04-05');
  });

  it.each([
    ['2027-01-11', 17],
    ['2027-01-12', 18],
  ])('counts the age on %s as %i', (today, expected) => {
    expect(getAgeYears('2009-01-12', today)).toBe(expected);
  });

  it('starts each week of a month on Monday', () => {
    expect(listMonthWeeks('2027-01-12').map(([monday]) => monday)).toEqual([
      '2026-12-28',
      '2027-01-04',
      '2027-01-11',
      '2027-01-18',
      '2027-01-25',
    ]);
  });
});
