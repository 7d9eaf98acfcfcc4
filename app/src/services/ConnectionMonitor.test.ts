import { createFakePlatform } from '@hayloft/dev/fakes/createFakePlatform';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createConnectionError } from '@/api/ApiError';
import { ConnectionMonitor } from './ConnectionMonitor';
import { Lifetime } from './Lifetime';

const REQUEST = { path: '/recent' };
const PROXY_ERROR = createConnectionError('unexpected_response', 403);
const TIMEOUT_ERROR = createConnectionError('unreachable');
let connection, sendProbe;

beforeEach(async () => {
  vi.useFakeTimers({ now: 0 });
  addTestCleanup(() => vi.useRealTimers());
  sendProbe = async () => {};
  connection = new ConnectionMonitor(createFakePlatform(), new Lifetime(), () => sendProbe());
  await connection.start();
});

it('goes offline after a timeout without waiting for a probe', async () => {
  sendProbe = () => new Promise(() => {});

  await connection.reportOutcome(TIMEOUT_ERROR, REQUEST);

  expect(connection.isOnline).toBe(false);
});

it('probes an unreachable server with a backoff of 1 to 30 seconds', async () => {
  const probeSeconds = [];
  sendProbe = async () => {
    probeSeconds.push(Date.now() / 1000);
    throw TIMEOUT_ERROR;
  };
  await connection.reportOutcome(TIMEOUT_ERROR, REQUEST);

  await vi.advanceTimersByTimeAsync(100_000);

  expect(probeSeconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
});

describe('while a proxy blocks one route', () => {
  let retrySeconds;

  beforeEach(async () => {
    retrySeconds = [];
    connection.onReconnect(() => {
      retrySeconds.push(Date.now() / 1000);
      void connection.reportOutcome(PROXY_ERROR, REQUEST);
    });
    await connection.reportOutcome(PROXY_ERROR, REQUEST);
    await vi.advanceTimersByTimeAsync(70_000);
  });

  it('doubles the delay between retries', () => {
    expect(retrySeconds).toEqual([1, 3, 7, 15, 31, 63]);
  });

  it('retries another route after 1 second', async () => {
    await connection.reportOutcome(PROXY_ERROR, { path: '/labels' });

    await vi.advanceTimersByTimeAsync(1000);

    expect(retrySeconds.at(-1)).toBe(71);
  });

  it('resets the backoff when the route has answered', async () => {
    await connection.reportOutcome(null, REQUEST);
    await connection.reportOutcome(PROXY_ERROR, REQUEST);

    await vi.advanceTimersByTimeAsync(1000);

    expect(retrySeconds.at(-1)).toBe(71);
  });
});
