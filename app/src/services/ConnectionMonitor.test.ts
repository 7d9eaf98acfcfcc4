import { createFakePlatform } from '@hayloft/dev/fakes/createFakePlatform';
import { beforeEach, expect, it, vi } from 'vitest';
import { createConnectionError } from '@/api/ApiError';
import { ConnectionMonitor } from './ConnectionMonitor';
import { Lifetime } from './Lifetime';

const BLOCKED_REQUEST = { path: '/recent' };
const PROXY_ERROR = createConnectionError('unexpected_response', 403);
let clock, connection;

beforeEach(async () => {
  const platform = createFakePlatform();
  clock = platform.clock;
  vi.spyOn(clock, 'startTimer');
  connection = new ConnectionMonitor(platform, new Lifetime(), async () =>
    connection.reportOutcome(null, { path: '/status' }),
  );
  await connection.start();
});

/** Returns the delay of the probe that brings the app back online. */
function failAndReconnect() {
  connection.reportOutcome(PROXY_ERROR, BLOCKED_REQUEST);
  const [delayMs] = clock.startTimer.mock.lastCall;
  clock.advanceTime(delayMs);
  expect(connection.isOnline).toBe(true);
  return delayMs;
}

it('backs off while a proxy blocks one route and the probe succeeds', () => {
  const delaysMs = Array.from({ length: 6 }, failAndReconnect);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000]);
});

it('resets the backoff when the blocked route answers', () => {
  failAndReconnect();

  connection.reportOutcome(null, BLOCKED_REQUEST);

  expect(failAndReconnect()).toBe(1000);
});

it('waits for the probe when another route answers after the blocked one', () => {
  failAndReconnect();

  connection.reportOutcome(PROXY_ERROR, BLOCKED_REQUEST);
  connection.reportOutcome(null, { path: '/labels' });

  expect(connection.isOnline).toBe(false);
});
