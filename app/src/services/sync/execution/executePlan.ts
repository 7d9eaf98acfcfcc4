import { MIB } from '@hayloft/contract/limits';
import { isSessionError } from '@/api/ApiError';
import type { SyncIssues } from '@/database/syncTaskRepository';
import { hasErrorCode, UserFacingError } from '@/utils/errors';
import type { PlanInput } from '../planning/planSyncOperations';
import type { RunContext } from '../RunContext';
import {
  filterOperations,
  type OperationOfType,
  type SyncOperation,
  type MutatingOperation,
} from '../SyncOperation';
import { StalePlanError } from './StalePlanError';
import { SyncExecutor } from './SyncExecutor';

const REQUEST_CONCURRENCY = 4;
/** High, so that the transfer queue can combine small uploads into one request. */
const SMALL_TRANSFER_CONCURRENCY = 128;
/** A task transfers larger files one at a time, which leaves transfer slots to the other tasks. */
const MAX_SMALL_TRANSFER_BYTES = 8 * MIB;
const STALE_ERROR_CODES = ['revision_conflict', 'hash_mismatch', 'not_found', 'name_taken'];

export interface PlanOutcome {
  /** True when an operation was applied or found stale, so that a new plan would differ. */
  needsRescan: boolean;
  failures: SyncIssues['skippedFiles'];
}

/** A failing operation is reported and blocks no other. Only the loss of the connection rejects. */
export async function executePlan(
  context: RunContext,
  input: PlanInput,
  operations: SyncOperation[],
  onApplied: () => void,
): Promise<PlanOutcome> {
  const { session, baseline, cache, lease } = context;
  await baseline.deleteRecords(
    filterOperations(operations, 'deleteBaseline').map(({ path }) => path),
  );
  await baseline.saveRecords(
    filterOperations(operations, 'saveBaseline').map(({ record }) => record),
  );

  const executor = new SyncExecutor(context, input);
  const outcome: PlanOutcome = { needsRescan: false, failures: [] };

  async function applyOperation(operation: MutatingOperation, signal: AbortSignal): Promise<void> {
    try {
      await executor.applyOperation(operation, signal);
      // Replacing a local file changes no path and no tree version, so nothing follows from it.
      outcome.needsRescan ||= operation.type !== 'download' || !operation.replacedFile;
      onApplied();
    } catch (error) {
      if (signal.aborted || !session.connection.isOnline || isSessionError(error)) throw error;
      if (isStale(error)) {
        // The content can have changed without its size and modification time.
        await cache.deleteLocalEntries([operation.path]);
        outcome.needsRescan = true;
      }
      outcome.failures.push({ path: operation.path, reason: describeFailure(error) });
    }
  }

  for (const [phaseOperations, concurrency] of splitIntoPhases(operations)) {
    await lease.processItems(phaseOperations, concurrency, applyOperation);
  }
  return outcome;
}

/** Deletions come last, so that an interrupted run can leave a duplicate but never loses a file. */
function splitIntoPhases(
  operations: SyncOperation[],
): [operations: MutatingOperation[], concurrency: number][] {
  const transfers = filterOperations(operations, 'upload', 'uploadConflictCopy', 'download');
  const localDeletions = filterOperations(operations, 'deleteLocal');
  return [
    [filterOperations(operations, 'moveLocal', 'moveRemote', 'renameToConflictCopy'), 1],
    [
      filterOperations(operations, 'createLocalDirectory', 'createRemoteFolder'),
      REQUEST_CONCURRENCY,
    ],
    [transfers.filter(isSmallTransfer), SMALL_TRANSFER_CONCURRENCY],
    [transfers.filter((transfer) => !isSmallTransfer(transfer)), 1],
    [filterOperations(operations, 'trashRemote'), REQUEST_CONCURRENCY],
    // Longer paths first, so that each directory is empty before its deletion.
    [localDeletions.sort((left, right) => right.path.length - left.path.length), 1],
  ];
}

function isSmallTransfer(
  transfer: OperationOfType<'upload' | 'uploadConflictCopy' | 'download'>,
): boolean {
  const { sizeBytes } = transfer.type === 'download' ? transfer.remote : transfer.local;
  return sizeBytes <= MAX_SMALL_TRANSFER_BYTES;
}

function isStale(error: unknown): boolean {
  return (
    error instanceof StalePlanError || STALE_ERROR_CODES.some((code) => hasErrorCode(error, code))
  );
}

function describeFailure(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  return error instanceof StalePlanError
    ? 'This item changed while it was being synced'
    : "This item couldn't be changed on this phone";
}
