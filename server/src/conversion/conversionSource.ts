import { CONVERTIBLE_EXTENSIONS, findConversionFormat } from '@hayloft/contract/conversion';
import { FORBIDDEN_MESSAGE } from '@hayloft/contract/errors';
import type { SuiteType } from '@hayloft/contract/fileTypes';
import type { Database } from '../database/connection';
import { requireRole } from '../entries/access';
import { RequestError } from '../errors';
import { requireOfficeSizeWithinLimit } from '../office/inputErrors';

export interface ConversionSource {
  name: string;
  parentId: string;
  revision: string;
  storageKey: string;
  targetType: SuiteType;
}

/** Checks that `fileId` can be converted, and that the user may add the result to its folder. */
export async function getConversionSource(
  database: Database,
  userId: string,
  fileId: string,
): Promise<ConversionSource> {
  const { entry, visibleAncestors } = await requireRole(database, userId, fileId, 'viewer');
  const { name, revision, storage_key: storageKey } = entry;
  const format = findConversionFormat(name);
  if (!format || !revision || !storageKey) {
    throw new RequestError(
      'unsupported_content',
      `“${name}” can't be converted. These types of file can: ${CONVERTIBLE_EXTENSIONS.join(', ')}`,
    );
  }
  requireOfficeSizeWithinLimit(entry.size_bytes);

  const parent = visibleAncestors.at(-1);
  if (!parent) throw new RequestError('forbidden', FORBIDDEN_MESSAGE);
  await requireRole(database, userId, parent.id, 'editor');
  return { name, parentId: parent.id, revision, storageKey, targetType: format.targetType };
}
