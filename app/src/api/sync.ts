import { splitIntoChunks } from '@hayloft/contract/arrays';
import { emptyResponseSchema, fileEntrySchema, type FileEntry } from '@hayloft/contract/entries';
import { MAX_IDS_PER_REQUEST } from '@hayloft/contract/limits';
import {
  checkpointSchema,
  revisionLookupResponseSchema,
  type EntryLocation,
  type RevisionStatus,
} from '@hayloft/contract/sync';
import type { ApiClient } from './ApiClient';

/** Returns the status of each of `allRevisions`, by revision. */
export async function fetchRevisionStatuses(
  api: ApiClient,
  allRevisions: string[],
): Promise<Map<string, RevisionStatus>> {
  const statusesByRevision = new Map<string, RevisionStatus>();
  for (const revisions of splitIntoChunks(allRevisions, MAX_IDS_PER_REQUEST)) {
    const { statuses } = await api.request(revisionLookupResponseSchema, {
      method: 'POST',
      path: '/revisions/lookup',
      body: { revisions },
    });
    for (const [index, revision] of revisions.entries()) {
      statusesByRevision.set(revision, statuses[index] ?? 'unknown');
    }
  }
  return statusesByRevision;
}

/** Safe to repeat. Matches the name ignoring case, and throws `name_taken` if a file has it. */
export function getOrCreateFolder(api: ApiClient, body: EntryLocation): Promise<FileEntry> {
  return api.request(fileEntrySchema, { method: 'POST', path: '/folders/get-or-create', body });
}

export function relocateEntry(
  api: ApiClient,
  entryId: string,
  body: EntryLocation,
): Promise<FileEntry> {
  return api.request(fileEntrySchema, { method: 'POST', path: `/files/${entryId}/relocate`, body });
}

/** Throws `revision_conflict` unless `version` is the entry's `revision` or `treeVersion`. */
export async function trashUnchangedEntry(
  api: ApiClient,
  entryId: string,
  version: string,
): Promise<void> {
  await api.request(emptyResponseSchema, {
    method: 'POST',
    path: `/files/${entryId}/trash-if-unchanged`,
    body: { version },
  });
}

/** Returns a value below `checkpoint` when the server was restored from a backup since then. */
export async function advanceCheckpoint(
  api: ApiClient,
  taskId: string,
  checkpoint: number,
): Promise<number> {
  const path = `/sync-tasks/${taskId}/checkpoint`;
  return (await api.request(checkpointSchema, { method: 'POST', path, body: { checkpoint } }))
    .checkpoint;
}
