import { rename, rm, stat } from 'node:fs/promises';
import { getConvertedName } from '@hayloft/contract/conversion';
import { getMimeType } from '@hayloft/contract/fileTypes';
import type { ServerContext } from '../context';
import { convertCsvFile } from '../csv/convertCsvFile';
import { runUserJob, type UserJobPayload } from '../jobs/runUserJob';
import type { JobDefinition } from '../jobs/types';
import { convertOfficeFile } from '../office/convertOfficeFile';
import { detectContainer } from '../office/importFilters';
import { computeSha256 } from '../storage/files';
import { commitStagedFile } from '../uploads/service';
import { findVersion } from '../versions/repository';
import { getConversionSource, type ConversionSource } from './conversionSource';
import { findConversionJob, saveConversionWarning } from './repository';

const TARGET_FILTERS = { doc: 'odt:writer8', sheet: 'ods:calc8', slide: 'odp:impress8' };

export const conversionJob: JobDefinition<UserJobPayload> = {
  name: 'convert_file',
  queue: 'conversion',
  run: (context, { jobId }) =>
    runUserJob(context, 'conversion_jobs', jobId, () => convertFile(context, jobId)),
};

async function convertFile(context: ServerContext, jobId: string): Promise<void> {
  const { database, contentStore } = context;
  const job = await findConversionJob(database, jobId);
  // An earlier attempt can have been interrupted after it committed the result.
  if (!job || (await findVersion(database, job.result_revision))) return;

  const source = await getConversionSource(database, job.user_id, job.entry_id);
  const metadata = {
    fileId: job.result_entry_id,
    revision: job.result_revision,
    parentId: source.parentId,
    name: getConvertedName(source.name, source.targetType),
  };
  const outputPath = contentStore.createTemporaryPath();
  try {
    const warning = await writeSuiteFile(context, source, outputPath);
    if (warning) await saveConversionWarning(database, jobId, warning);
    await commitStagedFile(context, job.user_id, metadata, {
      path: outputPath,
      sha256: await computeSha256(outputPath),
      sizeBytes: (await stat(outputPath)).size,
    });
  } finally {
    await rm(outputPath, { force: true });
  }
}

/** Returns a warning for users, or null. */
async function writeSuiteFile(
  context: ServerContext,
  { name, storageKey, targetType }: ConversionSource,
  outputPath: string,
): Promise<string | null> {
  const inputPath = context.contentStore.getPath(storageKey);
  // Many web applications export tab-separated text under an Excel extension.
  const isDelimitedText =
    getMimeType(name) === 'text/csv' ||
    (targetType === 'sheet' &&
      (await detectContainer(inputPath, 'spreadsheet')) === 'tabSeparated');
  if (isDelimitedText) return convertCsvFile(context, inputPath, outputPath);
  await convertOfficeFile(
    context,
    { inputPath, inputName: name, targetFilter: TARGET_FILTERS[targetType] },
    (convertedPath) => rename(convertedPath, outputPath),
  );
  return null;
}
