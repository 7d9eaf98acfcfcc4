import { getBaseName } from '@/utils/paths';
import type { LocalFile } from '../syncEntries';
import type { PlanIndex } from './PlanIndex';

/** Among files with equal content, one that kept its name is matched first. */
const SIGNATURE_FUNCTIONS = [
  (sha256: string, pathKey: string) => `${sha256}/${getBaseName(pathKey)}`,
  (sha256: string) => sha256,
];

/** Pairs each synced file that is gone with a new local file of equal content, by baseline key. */
export function matchMovedFiles({ localByKey, baselineByKey }: PlanIndex): Map<string, LocalFile> {
  const movedFiles = new Map<string, LocalFile>();
  const missingEntries = [...baselineByKey.values()].filter(
    ({ pathKey }) => !localByKey.has(pathKey),
  );
  if (missingEntries.length === 0) return movedFiles;

  for (const getSignature of SIGNATURE_FUNCTIONS) {
    const matchedFiles = new Set(movedFiles.values());
    const newFilesBySignature = new Map<string, LocalFile[]>();
    for (const [key, local] of localByKey) {
      if (local.type !== 'file' || baselineByKey.has(key) || matchedFiles.has(local)) continue;
      const signature = getSignature(local.sha256, key);
      const files = newFilesBySignature.get(signature) ?? [];
      files.push(local);
      newFilesBySignature.set(signature, files);
    }

    for (const { pathKey, sha256 } of missingEntries) {
      if (sha256 === null || movedFiles.has(pathKey)) continue;
      const file = newFilesBySignature.get(getSignature(sha256, pathKey))?.pop();
      if (file) movedFiles.set(pathKey, file);
    }
  }
  return movedFiles;
}
