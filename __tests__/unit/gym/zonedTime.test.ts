import { addWeeksInZone } from '@/lib/domain/gym/zonedTime';

afterEach(() => jest.restoreAllMocks());

describe('addWeeksInZone', () => {
  it.each([
    ['Europe/London', '2027-03-23T18:30:00Z', '2027-03-30T17:30:00Z'],
    ['Europe/London', '2027-10-26T17:30:00Z', '2027-11-02T18:30:00Z'],
    ['Europe/London', '2027-03-23T00:00:00Z', '2027-03-29T23:00:00Z'],
    ['America/Los_Angeles', '2027-03-07T14:00:00Z', '2027-03-14T13:00:00Z'],
    ['Australia/Sydney', '2027-03-27T07:00:00Z', '2027-04-03T07:00:00Z'],
    ['Asia/Kolkata', '2027-03-23T13:00:00Z', '2027-03-30T13:00:00Z'],
  ])('keeps the wall-clock time in %s a week after %s', (timeZone, start, expected) => {
    expect(addWeeksInZone(Date.parse(start), 1, timeZone)).toBe(Date.parse(expected));
  });

  it('uses the device’s zone for a name that the engine rejects', () => {
    expect(addWeeksInZone(Date.parse('2027-03-23T18:30:00Z'), 1, 'Europe/Unknown')).toBe(
      Date.parse('2027-03-30T17:30:00Z'),
    );
  });

  it('reads the times of an engine that ignores hour12', () => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) =>
        DateTimeFormat(locale, { ...options, hour12: true }),
      );

    expect(addWeeksInZone(Date.parse('2027-03-23T11:30:00Z'), 1, 'Europe/Paris')).toBe(
      Date.parse('2027-03-30T10:30:00Z'),
    );
  });
});
