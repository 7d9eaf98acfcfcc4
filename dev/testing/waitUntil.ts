import { setTimeout as delay } from 'node:timers/promises';

/** Pass these to `expect.poll`, whose default timeout of 1 s is too short on a busy machine. */
export const POLL_OPTIONS = { timeout: 20_000, interval: 10 };

/** Polls until `getValue` returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = POLL_OPTIONS.timeout,
): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_OPTIONS.interval);
  }
  throw new Error(`Condition was still false after ${timeoutMs} ms: ${getValue.toString()}`);
}
