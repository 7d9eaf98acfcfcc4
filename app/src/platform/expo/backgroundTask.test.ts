import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  addExpirationListener: jest.fn(() => ({ remove() {} })),
  registerTaskAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function launchTask(runTask) {
  registerBackgroundTask(runTask);
  return jest.mocked(defineTask).mock.lastCall[1]();
}

function runUntilAborted(signal) {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(true)));
}

it('registers the task that it defines, at the shortest interval', () => {
  registerBackgroundTask(async () => true);

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

it('reports a failed job to the system', async () => {
  expect(await launchTask(async () => false)).toBe(BackgroundTaskResult.Failed);
});

it('aborts the run on the expiration event', async () => {
  const result = launchTask(runUntilAborted);

  jest.mocked(addExpirationListener).mock.lastCall[0]();

  expect(await result).toBe(BackgroundTaskResult.Success);
});

it("aborts the run before Android's limit of 10 minutes", async () => {
  const result = launchTask(runUntilAborted);

  jest.advanceTimersByTime(9.5 * 60_000);

  expect(await result).toBe(BackgroundTaskResult.Success);
});

it('cancels the deadline timer of a suspended run when the next one starts', () => {
  const runTask = jest.fn(runUntilAborted);
  launchTask(runTask);
  jest.advanceTimersByTime(8 * 60_000);

  jest.mocked(defineTask).mock.lastCall[1]();
  jest.advanceTimersByTime(2 * 60_000);

  expect(runTask.mock.calls.map(([signal]) => signal.aborted)).toEqual([false, false]);
});
