import { rename } from 'node:fs/promises';
import { getFileKind } from '@hayloft/contract/fileTypes';
import { CONVERSION_TIMEOUT_SECONDS } from '@hayloft/contract/limits';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { convertOfficeFile } from '../office/convertOfficeFile';
import {
  createCrashError,
  createEmptyFileError,
  requireOfficeSizeWithinLimit,
} from '../office/inputErrors';
import { getProcessCommand } from '../paths';
import { ProgramError, runProgram } from '../programs/runProgram';
import { getRenditionPath, type RenderInput } from './renditionCache';
import { Workbook } from './workbook/Workbook';

/** A file that the user opens never waits behind thumbnails or rendering ahead. */
const QUEUES = { interactive: pLimit(2), background: pLimit(1) };

export type RenderPriority = keyof typeof QUEUES;

type DocumentRendition = { type: 'pdf'; path: string } | { type: 'workbook'; workbook: Workbook };

/**
 * Returns the cached PDF of a document or slides, the cached cells of a spreadsheet, and null for
 * any other type. Throws `unsupported_content` for an empty, damaged or password-protected file.
 */
export async function getDocumentRendition(
  context: ServerContext,
  input: RenderInput,
  priority: RenderPriority,
): Promise<DocumentRendition | null> {
  const queue = QUEUES[priority];
  switch (getFileKind(input.mime)) {
    case 'pdf':
      if (input.sizeBytes === 0) throw createEmptyFileError();
      return { type: 'pdf', path: context.contentStore.getPath(input.storageKey) };
    case 'document':
    case 'presentation': {
      const path = await getRenditionPath(context, input, {
        fileName: 'document.pdf',
        queue,
        render: (outputPath) =>
          convertContent(context, input, 'pdf', (pdfPath) => rename(pdfPath, outputPath)),
      });
      return { type: 'pdf', path };
    }
    case 'spreadsheet': {
      const directory = await getRenditionPath(context, input, {
        fileName: 'workbook',
        queue,
        render: (outputDirectory) => renderWorkbook(context, input, outputDirectory),
      });
      return { type: 'workbook', workbook: await Workbook.open(directory) };
    }
    default:
      return null;
  }
}

function convertContent(
  context: ServerContext,
  input: RenderInput,
  targetFilter: string,
  consumeOutput: (outputPath: string) => Promise<void>,
): Promise<void> {
  const inputPath = context.contentStore.getPath(input.storageKey);
  return convertOfficeFile(
    context,
    { inputPath, inputName: input.name, targetFilter },
    consumeOutput,
  );
}

async function renderWorkbook(
  context: ServerContext,
  input: RenderInput,
  outputDirectory: string,
): Promise<void> {
  async function splitWorkbook(format: 'csv' | 'fods', inputPath: string): Promise<void> {
    const refusal = await runProgram(
      context,
      [...getProcessCommand('splitWorkbook'), format, inputPath, outputDirectory],
      { timeoutMs: CONVERSION_TIMEOUT_SECONDS * 1000 },
    ).catch((error: unknown) => {
      if (!(error instanceof ProgramError)) throw error;
      context.logger.warn(error.message);
      throw createCrashError();
    });
    if (refusal.length > 0) throw new RequestError('unsupported_content', refusal.toString());
  }

  requireOfficeSizeWithinLimit(input.sizeBytes);
  if (input.mime === 'text/csv')
    await splitWorkbook('csv', context.contentStore.getPath(input.storageKey));
  else await convertContent(context, input, 'fods', (xmlPath) => splitWorkbook('fods', xmlPath));
}
