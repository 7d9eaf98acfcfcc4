import type { TestSyncTask } from '@hayloft/dev/testing/TestSyncTask';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import type { Fault } from './scenario';
import type { SimulatedUser } from './SimulatedUser';

/** Runs `task` once. Between runs its phone is on mobile data, so that no run starts by itself. */
export async function runWithFault(
  task: TestSyncTask,
  user: SimulatedUser,
  fault: Fault | null,
): Promise<void> {
  const { phone } = task;
  const { clock, directoryAccess, fileSystem, network } = phone.platform;
  const { connection, database, lifetime } = phone.session;
  if (!connection.isOnline) await connection.checkConnection();
  let eventCount = 0;
  let startedFault: Fault['type'] | null = null;
  let hasLostReply = false;

  function countEvent(): void {
    if (eventCount++ !== fault?.eventIndex) return;
    startedFault = fault.type;
    if (fault.type === 'userAction') user.applyAction(task, fault.action);
    if (fault.type === 'fullDisk') fileSystem.isFull = true;
    if (fault.type === 'crash') {
      // From here on no error handler can reach the server, the database or the directory.
      void database.close();
      lifetime.abortSignal();
    }
  }
  directoryAccess.beforeOperation = () => {
    countEvent();
    if (startedFault === 'crash') throw new Error('The process has ended');
  };
  phone.proxy.setFaults(({ method, path }) => {
    countEvent();
    const isWrite = method !== 'GET' && !path.endsWith('/lookup');
    if (startedFault !== 'lostReply' || !isWrite || hasLostReply) return false;
    hasLostReply = true;
    return 'dropResponse';
  });

  network.setType('wifi');
  let hasEnded = false;
  void runAndApproveDeletions(task).finally(() => (hasEnded = true));
  await waitUntil(() => {
    // Skips the backoff of a failed transfer.
    if (hasLostReply || fileSystem.isFull) clock.advanceTime(1000);
    return hasEnded;
  });

  network.setType('cellular');
  if (startedFault === 'crash') await phone.relaunchApp();
  directoryAccess.beforeOperation = null;
  fileSystem.isFull = false;
  phone.proxy.clearFaults();
}

/** The user approves every mass deletion, so that the question hides no wrong one. */
async function runAndApproveDeletions({ phone, id }: TestSyncTask): Promise<void> {
  const { folderSync, lifetime } = phone.session;
  await folderSync.runTask(id);
  if (lifetime.signal.aborted || !folderSync.store.getState()[id]?.deletionRequest) return;
  await folderSync.answerDeletionRequest(id, 'delete');
  await folderSync.runTask(id);
}
