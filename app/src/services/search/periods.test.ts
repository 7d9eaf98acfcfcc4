import { expect, it } from 'vitest';
import { createCustomPeriod, listPresetPeriods } from './periods';

const toTimestamp = (localTime) => new Date(localTime).toISOString();

it.each([
  ['Today', '2027-01-07T00:00'],
  ['Last 7 days', '2027-01-01T00:00'],
  ['Last year', '2026-01-01T00:00'],
])('starts %s at local midnight', (title, expectedStart) => {
  const periods = listPresetPeriods(Date.parse('2027-01-07T15:00'));

  expect(periods.find((period) => period.title === title).range.modifiedFrom).toBe(
    toTimestamp(expectedStart),
  );
});

it('covers both days of a custom range that is entered in reverse order', () => {
  const { range } = createCustomPeriod({
    modifiedFrom: toTimestamp('2026-03-09T12:00'),
    modifiedTo: toTimestamp('2026-03-02T12:00'),
  });

  expect(range).toEqual({
    modifiedFrom: toTimestamp('2026-03-02T00:00'),
    modifiedTo: toTimestamp('2026-03-09T23:59:59.999'),
  });
});
