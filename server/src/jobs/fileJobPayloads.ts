import { splitIntoChunks } from '@hayloft/contract/arrays';

/** Keeps the insert small when one commit adds a thousand files. */
const FILES_PER_JOB = 50;

export interface FileJobPayload {
  fileIds: string[];
}

export function createFileJobPayloads(files: { id: string }[]): FileJobPayload[] {
  const allFileIds = files.map((file) => file.id);
  return splitIntoChunks(allFileIds, FILES_PER_JOB).map((fileIds) => ({ fileIds }));
}
