import type { UploadMetadata } from '@hayloft/contract/uploads';
import type { Database } from '../database/connection';
import { requireFolder, requireRole, requireRoleOnAll } from '../entries/access';
import { RequestError } from '../errors';
import { listVersionsByRevision } from './repository';

/**
 * Checks roles and `baseRevision`, both before an upload starts and when it commits.
 * Returns the revisions that are already committed.
 */
export async function checkUploadTargets(
  database: Database,
  userId: string,
  uploads: UploadMetadata[],
): Promise<Set<string>> {
  for (const key of ['fileId', 'revision'] as const) {
    if (new Set(uploads.map((upload) => upload[key])).size < uploads.length) {
      throw new RequestError('invalid_request', `Each ${key} must be unique within a batch`);
    }
  }
  const versions = await listVersionsByRevision(
    database,
    uploads.map((upload) => upload.revision),
  );
  const versionsByRevision = new Map(versions.map((version) => [version.revision, version]));
  const parentIds = new Set<string>();

  for (const { fileId, revision, parentId, baseRevision, sha256 } of uploads) {
    const version = versionsByRevision.get(revision);
    if (version) {
      const isSameUpload =
        version.created_by === userId &&
        version.entry_id === fileId &&
        version.sha256 === (sha256 ?? version.sha256);
      if (!isSameUpload)
        throw new RequestError('id_taken', `revision ${revision} is already in use`);
    } else if (baseRevision) {
      const { entry } = await requireRole(database, userId, fileId, 'editor');
      if (entry.revision !== baseRevision) {
        throw new RequestError(
          'revision_conflict',
          `“${entry.name}” was changed on the server in the meantime`,
        );
      }
    } else {
      parentIds.add(parentId);
    }
  }
  for (const parent of await requireRoleOnAll(database, userId, [...parentIds], 'editor'))
    requireFolder(parent);
  return new Set(versionsByRevision.keys());
}
