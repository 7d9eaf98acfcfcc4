import type { Dependencies } from './createDependencies';

/** The body of the background task. It needs no screen, and returns false when a job failed. */
export async function runBackgroundWork(
  { auth, restoreState }: Dependencies,
  expirationSignal: AbortSignal,
): Promise<boolean> {
  await restoreState();
  const { session } = auth.store.getState();
  if (!session) return true;

  // The probe's timer does not fire while the process is suspended.
  if (!session.connection.isOnline) await session.connection.checkConnection();
  return session.backgroundWork.runJobs(expirationSignal);
}
