import { expect, test } from 'vitest';
import { addDays, instantAt, isTimeZone, localDate } from './index';

test('a day is the store’s own, through a clock change', () => {
  expect(localDate('2026-03-03T03:40:00Z', 'America/Chicago')).toBe('2026-03-02');
  expect(localDate('2026-11-02T04:30:00Z', 'America/New_York')).toBe('2026-11-01');
  expect(localDate('2026-11-02T05:00:00Z', 'America/New_York')).toBe('2026-11-02');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('a time zone is a named place', () => {
  expect(['Europe/London', 'UTC', 'Mars/Base', '+01:00', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('a wall-clock time becomes its instant, also where the clock skips or repeats it', () => {
  expect(instantAt('2026-07-01T09:30', 'Asia/Kathmandu')).toBe('2026-07-01T03:45:00.000Z');
  expect(instantAt('2026-11-01T01:30', 'America/New_York')).toBe('2026-11-01T05:30:00.000Z');
  expect(instantAt('2026-11-01T12:00', 'America/New_York')).toBe('2026-11-01T17:00:00.000Z');
  // Santiago has no midnight on this day, which starts at 01:00.
  expect(instantAt('2026-09-06T00:00', 'America/Santiago')).toBe('2026-09-06T04:00:00.000Z');
});
