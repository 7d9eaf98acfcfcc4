import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { pathToFileURL } from 'node:url';
import { runWithoutSandbox } from '@hayloft/dev/server/runWithoutSandbox';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { convertFile } from '@hayloft/dev/testing/jobs';
import { listenOnLoopback } from '@hayloft/dev/testing/loopback';
import { editPackageContent, readSheetRows } from '@hayloft/dev/testing/openDocument';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { describe, expect, it } from 'vitest';
import { convertOfficeFile } from './convertOfficeFile';

const server = await setUpTestServer({ jobQueues: ['conversion'] });
const { context } = server;
const user = await createTestUser(server);

const MACRO_XML = `<office:scripts>
  <office:script script:language="ooo:Basic"><ooo:libraries><ooo:library-embedded ooo:name="Standard">
    <ooo:module ooo:name="Edits"><ooo:source-code>
      Sub EditCell
        ThisComponent.Sheets(0).getCellByPosition(0, 0).String = "Edited"
      End Sub
    </ooo:source-code></ooo:module>
  </ooo:library-embedded></ooo:libraries></office:script>
  <office:event-listeners>
    <script:event-listener script:language="ooo:script" script:event-name="dom:load" xlink:type="simple"
      xlink:href="vnd.sun.star.script:Standard.Edits.EditCell?language=Basic&amp;location=document"/>
  </office:event-listeners>
</office:scripts>`;

function uploadEditedSheet(editXml) {
  const content = editPackageContent(readFixture('formats/sample.ods'), editXml);
  return user.createFile('budget.ods', { content });
}

function uploadSheetWithLinkedImage(imageUrl) {
  const shapeXml = `<table:shapes><draw:frame svg:width="3cm" svg:height="3cm" svg:x="0cm" svg:y="0cm">
    <draw:image xlink:href="${imageUrl}" xlink:type="simple" xlink:show="embed" xlink:actuate="onLoad"/>
  </draw:frame></table:shapes>`;
  return uploadEditedSheet((xml) => xml.replace('<table:table-column', `${shapeXml}$&`));
}

function renderPdf(file, contextOverrides = {}) {
  return convertOfficeFile(
    { ...context, ...contextOverrides },
    {
      inputPath: context.contentStore.getPath(file.storageKey),
      inputName: file.name,
      targetFilter: 'pdf',
    },
    (outputPath) => readFile(outputPath, 'latin1'),
  );
}

describe.skipIf(context.sandbox === runWithoutSandbox && !process.env.CI)('with bubblewrap', () => {
  it('does not request a linked image', async () => {
    const requestedUrls = [];
    const imageServer = await listenOnLoopback(
      createServer((request, response) => {
        requestedUrls.push(request.url);
        response.end();
      }),
    );
    addTestCleanup(imageServer.stop);
    const file = await uploadSheetWithLinkedImage(`${imageServer.url}/logo.png`);

    const job = await convertFile(user, file.id);

    expect(job.status).toBe('done');
    expect(requestedUrls).toEqual([]);
  });

  it("does not embed a linked image from the server's disk", async () => {
    const file = await uploadSheetWithLinkedImage(pathToFileURL('app/assets/logo.png').href);

    expect((await renderPdf(file)).includes('/Subtype/Image')).toBe(false);
  });
});

// This does not test DisableMacrosExecution: `--convert-to` skips macros even where they are enabled.
it('converts a sheet that has a macro, and keeps the cell that the macro would edit', async () => {
  const file = await uploadEditedSheet((xml) => xml.replace('<office:scripts/>', MACRO_XML));

  const job = await convertFile(user, file.id);

  expect(readSheetRows(await user.downloadContent(job.resultFileId))[0][0]).toBe('Item');
});

it.each([
  ['bubblewrap', { sandbox: null }],
  ['LibreOffice', { missingPrograms: ['soffice'] }],
])('names %s when it is missing', async (programName, contextOverrides) => {
  const file = await user.createFile('report.docx', {
    content: readFixture('formats/sample.docx'),
  });

  await expect(renderPdf(file, contextOverrides)).rejects.toThrow(programName);
});

it('does not call a file damaged when LibreOffice crashes', async () => {
  const file = await user.createFile('report.docx', {
    content: readFixture('formats/sample.docx'),
  });
  const crashConversion = (command, jobDirectory) =>
    command.includes('--convert-to')
      ? ['sh', '-c', 'exit 134']
      : context.sandbox(command, jobDirectory);

  await expect(renderPdf(file, { sandbox: crashConversion })).rejects.toThrow(
    'stopped unexpectedly',
  );
});
