import { splitExtension, toLocalFileName } from '@hayloft/contract/names';
import { format } from 'date-fns/format';
import { getBaseName, replaceBaseName } from '@/utils/paths';

/** Precedes a random id in the name of a download that is not in place yet. */
export const INCOMING_PREFIX = '.hayloft-incoming-';
/** Precedes the name of a file that is about to be replaced or deleted. */
export const DISPLACED_PREFIX = '.hayloft-displaced-';
/** Precedes the name of an entry between the steps of a move. */
export const MOVING_PREFIX = '.hayloft-moving-';

/** Unfinished downloads, lock files of office suites, and the system's trash and metadata. */
const TEMPORARY_NAME =
  /^(\.hayloft-(incoming|displaced|moving)-|\.(pending|trashed)-\d|\.~lock\.|~\$|\._)|^\.(DS_Store|Trash)$|\.crdownload$/;
const CONFLICT_SUFFIX = / \(conflict \d{4}-\d\d-\d\d\)[^/]*$/;

export function isTemporaryName(name: string): boolean {
  return TEMPORARY_NAME.test(name);
}

export function fitsLocalNameLimit(name: string): boolean {
  // 85 UTF-16 code units take at most 255 bytes, so most names need no encoding.
  return name.length <= 85 || toLocalFileName(name) === name;
}

export function isConflictCopy(path: string): boolean {
  return CONFLICT_SUFFIX.test(path);
}

/** Returns the first free one of "notes (conflict 2027-01-07).txt", "… (conflict 2027-01-07) (1).txt", … */
export async function findConflictPath(
  { path, type }: { path: string; type: string },
  nowMs: number,
  isPathTaken: (path: string) => boolean | Promise<boolean>,
): Promise<string> {
  const name = getBaseName(path);
  const { stem, extension } =
    type === 'file' ? splitExtension(name) : { stem: name, extension: '' };
  const characters = [...stem];

  for (let index = 0; ; index++) {
    const counter = index === 0 ? '' : ` (${index})`;
    const suffix = ` (conflict ${format(nowMs, 'yyyy-MM-dd')})${counter}${extension}`;
    while (!fitsLocalNameLimit(characters.join('') + suffix)) characters.pop();
    const conflictPath = replaceBaseName(path, characters.join('') + suffix);
    if (!(await isPathTaken(conflictPath))) return conflictPath;
  }
}
