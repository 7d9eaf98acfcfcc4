import { hasLinkExpired } from '@hayloft/contract/links';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { getExpiryDay, toExpiresAt } from './linkExpiry';

const timeZones = fc.constantFrom(
  'Europe/Berlin',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const dates = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2036-01-01'),
  noInvalidDate: true,
});

// The sign in an Etc/GMT name is the opposite of the UTC offset.
it.each([
  ['Etc/GMT-2', '2027-08-16T23:59:59.999+02:00'],
  ['Etc/GMT+8', '2027-08-16T23:59:59.999-08:00'],
])('ends 16 August in %s at %s', (timeZone, expectedExpiresAt) => {
  vi.stubEnv('TZ', timeZone);

  expect(toExpiresAt(new Date(2027, 7, 16))).toBe(expectedExpiresAt);
});

it('keeps a link valid exactly until the next local day starts', () => {
  const property = fc.property(dates, timeZones, (date, timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const nextDayMs = startOfDay(addDays(date, 1)).getTime();

    expect(hasLinkExpired(toExpiresAt(date), nextDayMs - 1)).toBe(false);
    expect(hasLinkExpired(toExpiresAt(date), nextDayMs)).toBe(true);
  });
  // In Santiago, the last hour of 3 April 2027 occurs twice.
  fc.assert(property, { examples: [[new Date('2027-04-03T15:00Z'), 'America/Santiago']] });
});

it('shows the picked date in every other time zone', () => {
  const property = fc.property(dates, timeZones, timeZones, (date, pickingZone, viewingZone) => {
    vi.stubEnv('TZ', pickingZone);
    const [expiresAt, expectedDay] = [toExpiresAt(date), date.toDateString()];
    vi.stubEnv('TZ', viewingZone);

    expect(getExpiryDay(expiresAt).toDateString()).toBe(expectedDay);
  });
  fc.assert(property);
});
