import { createReadStream } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MIB } from '@hayloft/contract/limits';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { getRenditionPath, type RenderInput } from '../renditionCache';
import { compileTemplate } from '../../html/compileTemplate';
import type { PageSource } from './PageSource';
import { splitText } from './splitText';

const MAX_TEXT_BYTES = 4 * MIB;

const queue = pLimit(2);

interface TextBody {
  partCount: number;
  firstPart: string;
  isTruncated: boolean;
}

const renderText = compileTemplate<TextBody>(`
<main class="text">
<% for (let index = 0; index < it.partCount; index++) { %>
<div data-part="<%= index %>"><%~ index === 0 ? it.firstPart : '' %></div>
<% } %>
<% if (it.partCount === 0) { %><p class="notice">This file is empty</p><% } %>
<% if (it.isTruncated) { %>
<p class="notice">The preview ends here. Download the file to read the rest.</p>
<% } %>
</main>`);

const renderTextPart = compileTemplate<{ text: string }>('<%= it.text %>');

export async function createTextSource(
  context: ServerContext,
  input: RenderInput,
): Promise<PageSource> {
  const directory = await getRenditionPath(context, input, {
    fileName: 'text',
    queue,
    render: (outputDirectory) =>
      writeTextParts(context.contentStore.getPath(input.storageKey), outputDirectory),
  });
  const partCount = (await readdir(directory)).length;
  const isTruncated = input.sizeBytes > MAX_TEXT_BYTES;
  return {
    partCount,
    renderBody: (firstPart) => renderText({ partCount, firstPart, isTruncated }),
    renderPart: async (index) =>
      renderTextPart({ text: await readFile(path.join(directory, `${index}.txt`), 'utf8') }),
  };
}

async function writeTextParts(inputPath: string, outputDirectory: string): Promise<void> {
  const { decodeText } = await import('../../text/decodeText');
  const bytes = await buffer(createReadStream(inputPath, { end: MAX_TEXT_BYTES - 1 }));
  await mkdir(outputDirectory);
  for (const [index, text] of splitText(decodeText(bytes)).entries())
    await writeFile(path.join(outputDirectory, `${index}.txt`), text);
}
