import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logError } from '@/utils/errors';

const TASK_NAME = 'hayloft-background-work';
const MIN_INTERVAL_MINUTES = 15;
/** Android stops a worker after 10 minutes, and sends no expiration event. */
const MAX_DURATION_MS = 9 * 60_000;

/**
 * Call it at module scope, because the system can launch the app with no screen.
 * `runTask` returns whether it succeeded, and must end soon after its signal aborts.
 */
export function registerBackgroundTask(runTask: (signal: AbortSignal) => Promise<boolean>): void {
  let lastDeadlineTimer: ReturnType<typeof setTimeout> | undefined;
  defineTask(TASK_NAME, async () => {
    // iOS can suspend a run without the expiration event. Its overdue timer would stop this run's jobs.
    clearTimeout(lastDeadlineTimer);
    const controller = new AbortController();
    const expirationSubscription = addExpirationListener(() => controller.abort());
    const deadlineTimer = setTimeout(() => controller.abort(), MAX_DURATION_MS);
    lastDeadlineTimer = deadlineTimer;
    try {
      const hasSucceeded = await runTask(controller.signal).catch(logError);
      return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(deadlineTimer);
      expirationSubscription.remove();
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(logError);
}
