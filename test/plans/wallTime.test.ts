import { MINUTE_MS } from '../../src/core/duration';
import {
  formatMinutes,
  formatTimeOfDay,
  getNextOccurrenceMs,
} from '../../src/plans/schedule/wallTime';

const parseDate = (text) => new Date(text).getTime();

describe('getNextOccurrenceMs', () => {
  it.each([
    ['2027-06-05T17:00', '2027-06-05T19:00'],
    ['2027-06-05T19:00', '2027-06-06T19:00'],
    ['2027-03-13T20:00', '2027-03-14T19:00'],
    ['2027-12-31T20:00', '2028-01-01T19:00'],
  ])('resolves 19:00 at %s to %s', (now, expected) => {
    expect(getNextOccurrenceMs({ hour: 19, minute: 0 }, parseDate(now))).toBe(parseDate(expected));
  });
});

describe('formatting', () => {
  it.each([
    ['18:20', true, '18:20'],
    ['07:05', true, '07:05'],
    ['18:20', false, '6:20 PM'],
    ['00:05', false, '12:05 AM'],
    ['12:00', false, '12:00 PM'],
  ])('formats %s with is24HourClock %s as %s', (time, is24HourClock, expected) => {
    expect(formatTimeOfDay(parseDate(`2027-06-05T${time}`), is24HourClock)).toBe(expected);
  });

  it.each([
    [7.2, '8 min'],
    [60, '1 h'],
    [65, '1 h 5 min'],
  ])('formats %s minutes as %s', (minutes, expected) => {
    expect(formatMinutes(minutes * MINUTE_MS)).toBe(expected);
  });
});
