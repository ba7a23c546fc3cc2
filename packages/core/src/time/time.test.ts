import { expect, test } from 'vitest';
import { addDays, isTimeZone, localDate } from './index';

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
