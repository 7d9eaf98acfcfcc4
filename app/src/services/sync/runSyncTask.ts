import { SyncBaselineRepository } from '@/database/SyncBaselineRepository';
import { SyncCacheRepository } from '@/database/SyncCacheRepository';
import { saveSyncIssues, type SyncIssues } from '@/database/syncTaskRepository';
import { UserFacingError } from '@/utils/errors';
import { requestDeletionApproval } from './deletionGuard';
import { DirectoryWriter } from './execution/DirectoryWriter';
import { executePlan } from './execution/executePlan';
import { planSyncOperations, type PlanInput } from './planning/planSyncOperations';
import { getDownloadDirectory, type RunContext } from './RunContext';
import {
  isListingUnchanged,
  listLocalDirectory,
  scanLocalDirectory,
  type LocalListing,
} from './scanning/scanLocalDirectory';
import { fetchTreeVersion, scanRemoteFolder } from './scanning/scanRemoteFolder';
import { verifyBaseline } from './scanning/verifyBaseline';
import { isConflictCopy } from './syncNames';
import { filterOperations, isMutatingOperation } from './SyncOperation';

/** Ends a run whose files keep changing. The scheduler starts another after a delay. */
const MAX_PASS_COUNT = 10;

export class DirectoryUnavailableError extends UserFacingError {
  constructor(cause?: unknown) {
    super("Hayloft can't open the folder on this phone. Nothing was deleted.", { cause });
  }
}

interface RunRequest extends Pick<RunContext, 'session' | 'registry' | 'task' | 'lease'> {
  /** A recent `treeVersion` of the remote folder, with which an unchanged task sends no request. */
  knownTreeVersion: string | null;
}

/** Scans, plans and applies until both sides agree, or nothing more can be done now. */
export async function runSyncTask(request: RunRequest): Promise<void> {
  const { session, registry, task, knownTreeVersion } = request;
  if (session.writeQueue.isCreationPending(task.remoteFolderId)) return;
  const context = await createRunContext(request);
  const listLocalSide = (): Promise<LocalListing> =>
    listLocalDirectory(context).catch(throwDirectoryUnavailable);
  let listing = await listLocalSide();

  if (isListingUnchanged(listing) && (await isRemoteUnchanged(context, knownTreeVersion))) {
    return registry.saveTask(task.id, {
      lastRunAt: session.platform.clock.getTime(),
      error: null,
    });
  }
  // The scan updates the cached listing, so an interrupted run must not look like a finished one.
  const { bookmark: localScope, name: localName } = context.directory;
  await registry.saveTask(task.id, { syncedTreeVersion: null, localScope, localName });

  for (let passCount = 1; ; passCount++) {
    const needsRescan = await runPass(context, listing);
    if (!needsRescan || passCount === MAX_PASS_COUNT) return;
    listing = await listLocalSide();
  }
}

async function createRunContext({
  session,
  registry,
  task,
  lease,
}: RunRequest): Promise<RunContext> {
  const { platform, database } = session;
  const directory = await platform.directoryAccess
    .openDirectory(task.localScope)
    .catch(throwDirectoryUnavailable);
  const baseline = new SyncBaselineRepository(database, task.id);
  const cache = new SyncCacheRepository(database, task.id);
  const writer = new DirectoryWriter(platform, directory, baseline);
  return { session, registry, task, lease, directory, baseline, cache, writer };
}

async function isRemoteUnchanged(
  context: RunContext,
  knownTreeVersion: string | null,
): Promise<boolean> {
  const { syncedTreeVersion } = context.task;
  if (syncedTreeVersion === null) return false;
  return syncedTreeVersion === (knownTreeVersion ?? (await fetchTreeVersion(context)));
}

/** Returns true when another pass is needed. */
async function runPass(context: RunContext, listing: LocalListing): Promise<boolean> {
  const { session, registry, task, writer } = context;
  if (listing.entries.length === 0 && !(await writer.isListable())) throwDirectoryUnavailable();
  const localEntries = await scanLocalDirectory(context, listing);
  const treeVersion = await fetchTreeVersion(context);
  const remoteEntries = await scanRemoteFolder(context, treeVersion);
  const baselineEntries = await verifyBaseline(context, remoteEntries, treeVersion);
  const input = { localEntries, remoteEntries, baselineEntries, direction: task.direction };
  const operations = planSyncOperations(input);

  let pendingCount = operations.filter(isMutatingOperation).length + countDeferredEntries(input);
  await registry.saveTask(task.id, { pendingCount, error: null });
  const deletionRequest = await requestDeletionApproval(context, operations, baselineEntries);
  if (deletionRequest) {
    await registry.saveTask(task.id, { deletionRequest, isPaused: true });
    return false;
  }

  const { needsRescan, failures } = await executePlan(context, input, operations, () => {
    pendingCount -= 1;
    registry.updateTask(task.id, { pendingCount });
  });

  const skips = filterOperations(operations, 'skip').map(({ path, reason }) => ({ path, reason }));
  const issues: SyncIssues = {
    conflictPaths: listConflictPaths(input),
    skippedFiles: [...skips, ...failures],
  };
  await saveSyncIssues(session.database, task.id, issues);
  const isSynced = !needsRescan && pendingCount === 0;
  if (isSynced) await deleteResumeState(context);
  await registry.saveTask(task.id, {
    lastRunAt: session.platform.clock.getTime(),
    conflictCount: issues.conflictPaths.length,
    skippedCount: issues.skippedFiles.length,
    syncedTreeVersion: isSynced ? treeVersion : null,
  });
  return needsRescan;
}

function countDeferredEntries({ localEntries, remoteEntries, baselineEntries }: PlanInput): number {
  return (
    [...localEntries, ...remoteEntries].filter(
      (entry) => entry.type === 'excluded' && entry.isPending,
    ).length + baselineEntries.filter((entry) => entry.verification === 'deferred').length
  );
}

/** A conflict lasts until the user deletes or renames its copy. */
function listConflictPaths({ localEntries, remoteEntries, direction }: PlanInput): string[] {
  const entries = direction === 'upload' ? remoteEntries : localEntries;
  return entries.map((entry) => entry.path).filter(isConflictCopy);
}

async function deleteResumeState({ session, task, baseline, cache }: RunContext): Promise<void> {
  await baseline.clearDeletionStates();
  await cache.releaseAllUploadIds();
  await session.platform.fileSystem.deleteDirectory(getDownloadDirectory(session, task.id));
}

function throwDirectoryUnavailable(cause?: unknown): never {
  throw new DirectoryUnavailableError(cause);
}
