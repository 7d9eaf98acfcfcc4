import type { BaselineRecord } from '@/database/SyncBaselineRepository';
import type { LocalEntry, LocalFile, RemoteEntry, RemoteFile } from './syncEntries';

/** `path` is the entry that an operation changes or, for a move, its destination. */
export type SyncOperation = { path: string } & (
  | { type: 'saveBaseline'; record: BaselineRecord }
  | { type: 'deleteBaseline' }
  | { type: 'skip'; reason: string }
  | { type: 'createLocalDirectory' }
  | { type: 'createRemoteFolder' }
  | { type: 'moveLocal'; local: LocalEntry; baselineKey: string }
  | { type: 'moveRemote'; remote: RemoteEntry; baselineKey: string }
  | { type: 'renameToConflictCopy'; local: LocalEntry }
  | { type: 'upload'; local: LocalFile; replacedFile?: RemoteFile }
  | { type: 'uploadConflictCopy'; local: LocalFile }
  | { type: 'download'; remote: RemoteFile; replacedFile?: LocalFile }
  | { type: 'deleteLocal'; local: LocalEntry; records: BaselineRecord[] }
  // The `records` of a folder include everything in it.
  | { type: 'trashRemote'; remote: RemoteEntry; records: BaselineRecord[] }
);

export type OperationOfType<Type extends SyncOperation['type']> = Extract<
  SyncOperation,
  { type: Type }
>;

/** An operation that changes the phone or the server. */
export type MutatingOperation = Exclude<
  SyncOperation,
  { type: 'saveBaseline' | 'deleteBaseline' | 'skip' }
>;

export function isMutatingOperation({ type }: SyncOperation): boolean {
  return type !== 'saveBaseline' && type !== 'deleteBaseline' && type !== 'skip';
}

export function filterOperations<Type extends SyncOperation['type']>(
  operations: SyncOperation[],
  ...types: Type[]
): OperationOfType<Type>[] {
  return operations.filter((operation): operation is OperationOfType<Type> =>
    types.includes(operation.type as Type),
  );
}
