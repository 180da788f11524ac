import { getBookingStatus, listAgenda, listDueReminders } from '@/lib/domain/gym/agenda';
import {
  buildPersonalBooking,
  cancelOccurrence,
  editOccurrence,
  getDefaultStartAt,
  getRemainingWeeks,
  setWeekly,
} from '@/lib/domain/gym/bookings';
import { TEST_NOW_MS } from '../../helpers/records';
import { createTestBooking } from '../../helpers/testGym';

const TIME_ZONE = 'Europe/London';
const JANUARY_MS = { min: Date.parse('2027-01-01'), max: Date.parse('2027-02-01') };
const WEEKLY = createTestBooking({ weekCount: null });
const SECOND_WEEK = { booking: WEEKLY, weekIndex: 1 };

function listEntries(bookings, rangeMs = JANUARY_MS, personalBookings = []) {
  return listAgenda({ gym: { timeZone: TIME_ZONE }, bookings }, personalBookings, rangeMs);
}

/** Returns "12 sparring" for each session in January that goes ahead. */
function listSessions(bookings) {
  return listEntries(bookings)
    .filter((entry) => !entry.isCancelled)
    .map(({ localDate, type }) => `${localDate.slice(8)} ${type}`);
}

describe('listAgenda', () => {
  it.each([
    [1, ['12 sparring']],
    [2, ['12 sparring', '19 sparring']],
    [null, ['12 sparring', '19 sparring', '26 sparring']],
  ])('expands a weekCount of %s', (weekCount, expected) => {
    expect(listSessions([createTestBooking({ weekCount })])).toEqual(expected);
  });

  it('finds a week years after the first', () => {
    const startMs = Date.parse('2031-07-01T17:30:00Z');

    expect(listEntries([WEEKLY], { min: startMs, max: startMs })).toHaveLength(1);
  });

  it('sorts personal bookings among gym bookings', () => {
    const personal = buildPersonalBooking({
      id: 'a',
      type: 'bag',
      startAt: '2027-01-13T07:00:00Z',
    });

    expect(listEntries([WEEKLY], JANUARY_MS, [personal])[1].type).toBe('bag');
  });
});

describe('cancelOccurrence', () => {
  it.each([
    [1, 'single', ['12 sparring', '26 sparring']],
    [1, 'following', ['12 sparring']],
    [0, 'single', ['19 sparring', '26 sparring']],
    [0, 'following', []],
  ])('cancels week %i with scope %s', (weekIndex, scope, expected) => {
    expect(listSessions([cancelOccurrence({ booking: WEEKLY, weekIndex }, scope)])).toEqual(
      expected,
    );
  });
});

describe('editOccurrence', () => {
  it.each([
    ['single', ['12 sparring', '19 pads', '26 sparring']],
    ['following', ['12 sparring', '19 pads', '26 pads']],
  ])('edits the second week with scope %s', (scope, expected) => {
    const edited = { ...getRemainingWeeks(SECOND_WEEK, TIME_ZONE), type: 'pads' };

    expect(listSessions(editOccurrence(SECOND_WEEK, scope, edited, 'new'))).toEqual(expected);
  });

  it('keeps a later week cancelled', () => {
    const occurrence = { booking: { ...WEEKLY, skippedWeeks: [2] }, weekIndex: 1 };
    const edited = { ...getRemainingWeeks(occurrence, TIME_ZONE), type: 'pads' };

    expect(listSessions(editOccurrence(occurrence, 'following', edited, 'new'))).toEqual([
      '12 sparring',
      '19 pads',
    ]);
  });

  it('makes a single session weekly under the same id', () => {
    const booking = createTestBooking();

    expect(
      editOccurrence({ booking, weekIndex: 0 }, 'single', setWeekly(booking, true), 'new'),
    ).toEqual([WEEKLY]);
  });
});

describe('listDueReminders', () => {
  it('omits a reminder whose time has passed', () => {
    const entries = listEntries([createTestBooking({ reminderMin: [60, 1440] })]);

    expect(listDueReminders(entries, TEST_NOW_MS)).toMatchObject([
      { dueAtMs: Date.parse('2027-01-12T17:30:00Z') },
    ]);
  });

  it('keeps the nearest 20', () => {
    const entries = listEntries([WEEKLY], { ...JANUARY_MS, max: Date.parse('2028-01-01') });

    expect(listDueReminders(entries, TEST_NOW_MS).at(-1).entry.occurrence.weekIndex).toBe(19);
  });
});

describe('getBookingStatus', () => {
  it.each([
    ['2027-01-12T19:29:59Z', 'scheduled'],
    ['2027-01-12T19:30:00Z', 'done'],
  ])('at %s is %s', (now, expected) => {
    expect(getBookingStatus(listEntries([WEEKLY])[0], Date.parse(now))).toBe(expected);
  });
});

describe('getDefaultStartAt', () => {
  it.each([
    ['2027-01-12T08:00:00Z', undefined, '2027-01-12T18:00:00.000Z'],
    ['2027-01-12T19:10:00Z', undefined, '2027-01-12T20:00:00.000Z'],
    ['2027-01-12T19:10:00Z', '2027-01-11', '2027-01-11T18:00:00.000Z'],
  ])('at %s for the date %s', (now, localDate, expected) => {
    expect(getDefaultStartAt(Date.parse(now), localDate)).toBe(expected);
  });
});
