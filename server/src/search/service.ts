import { getFileKind, type FileKind } from '@hayloft/contract/fileTypes';
import { getSearchTerms, type SearchPage, type SearchQuery } from '@hayloft/contract/search';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { decodeCursor } from '../database/cursors';
import { splitPage } from '../paging/splitPage';
import { timeKeySchema } from '../paging/timeOrder';
import type { Access } from '../entries/access';
import { listAccessibleRows } from '../paging/accessibleRows';
import { serializeEntries } from '../entries/serialization';
import { findLabel } from '../labels/repository';
import { listMatches, listMimeTypes } from './repository';

const searchKeySchema = timeKeySchema.extend({ field: z.enum(['name', 'content']) });
type SearchKey = z.infer<typeof searchKeySchema>;

export async function searchEntries(
  database: Database,
  userId: string,
  { cursor, limit, type, ...criteria }: SearchQuery,
): Promise<SearchPage> {
  const after = cursor ? decodeCursor(cursor, searchKeySchema) : undefined;
  if (criteria.labelId && !(await findLabel(database, userId, criteria.labelId))) {
    return { entries: [], folders: [], nextCursor: null };
  }
  const mimeTypes = type && (await listMimeTypesOfKind(database, type));

  const matches: (SearchKey & Access)[] = [];
  for (const field of getRemainingFields(criteria.query, after)) {
    const rows = await listAccessibleRows(
      database,
      userId,
      { after: after?.field === field ? after : undefined, limit: limit + 1 - matches.length },
      (range) => listMatches(database, { ...criteria, field, mimeTypes }, range),
    );
    matches.push(...rows.map((row) => ({ ...row, field })));
  }

  const { rows, nextCursor } = splitPage(matches, limit, searchKeySchema);
  const parents = rows.flatMap((row) => row.visibleAncestors.slice(-1));
  return {
    entries: await serializeEntries(database, userId, rows),
    folders: [...new Map(parents.map((parent) => [parent.id, parent])).values()],
    nextCursor,
  };
}

function getRemainingFields(query: string, after: SearchKey | undefined): SearchKey['field'][] {
  if (after?.field === 'content') return ['content'];
  return getSearchTerms(query).length > 0 ? ['name', 'content'] : ['name'];
}

async function listMimeTypesOfKind(database: Database, kind: FileKind): Promise<string[]> {
  const mimeTypes = await listMimeTypes(database);
  return mimeTypes.filter((mimeType) => getFileKind(mimeType) === kind);
}
