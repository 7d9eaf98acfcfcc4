import { randomUUID } from 'node:crypto';
import { rm, stat, symlink, utimes, writeFile } from 'node:fs/promises';
import { createTestDirectory, readDirectoryTree } from '@hayloft/dev/testing/directoryTree';
import { runAdminCommand } from '@hayloft/dev/testing/runAdminCommand';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

const server = await setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function runImport(sourceDirectory, ...options) {
  return runAdminCommand(server, ['import', sourceDirectory, '--user', user.username, ...options]);
}

function runExport(outputDirectory) {
  return runAdminCommand(server, ['export', outputDirectory, '--user', user.username]);
}

it('exports an imported tree with the same content and times, and leaves the source', async () => {
  const tree = { 'a.bin': 'a', 'empty.bin': '', 'Fotos/Größe/b.bin': 'b' };
  const [sourceDirectory, outputDirectory] = [
    await createTestDirectory(tree),
    await createTestDirectory(),
  ];
  const modifiedAt = new Date('2012-03-04T05:06:07Z');
  await utimes(`${sourceDirectory}/a.bin`, modifiedAt, modifiedAt);

  await runImport(sourceDirectory);
  await runExport(outputDirectory);

  expect(await readDirectoryTree(outputDirectory)).toEqual(tree);
  expect(await readDirectoryTree(sourceDirectory)).toEqual(tree);
  expect((await stat(`${outputDirectory}/a.bin`)).mtime).toEqual(modifiedAt);
});

describe('import', () => {
  it('adds only the missing files on a second run', async () => {
    const sourceDirectory = await createTestDirectory({ 'a.bin': 'a' });
    await runImport(sourceDirectory);
    await writeFile(`${sourceDirectory}/b.bin`, 'b');

    await runImport(sourceDirectory);

    expect(await user.listNames()).toEqual(['a.bin', 'b.bin']);
  });

  it('reports an imported file that was deleted from the drive before a second run', async () => {
    const sourceDirectory = await createTestDirectory({ 'Photos/a.bin': 'a' });
    await runImport(sourceDirectory);
    await user.trashEntry((await user.listEntries())[0].id);

    const { stdout } = await runImport(sourceDirectory);

    expect(stdout).toContain('a.bin": imported earlier, but no longer in the drive');
  });

  it('changes nothing in a dry run', async () => {
    const { stdout } = await runImport(
      await createTestDirectory({ 'x/a.bin': 'abc' }),
      '--dry-run',
      '--into',
      'NAS',
    );

    expect(stdout).toBe('1 files to import (3 B), 0 imported earlier');
    expect(await user.listNames()).toEqual([]);
  });

  it('skips system data and symbolic links', async () => {
    const sourceDirectory = await createTestDirectory({
      'a.bin': '',
      '@eaDir/t.jpg': '',
      '#recycle/b.bin': '',
      'Thumbs.db': '',
    });
    await symlink(sourceDirectory, `${sourceDirectory}/loop`);

    await runImport(sourceDirectory);

    expect(await user.listNames()).toEqual(['a.bin']);
  });

  it('renames and reports the names that the drive cannot take', async () => {
    const sourceDirectory = await createTestDirectory({ 'a:b.bin': '1', 'a?b.bin': '2' });

    const { stdout } = await runImport(sourceDirectory);

    expect(await user.listNames()).toEqual(['a_b (1).bin', 'a_b.bin']);
    expect(stdout).toContain('a?b.bin": a_b (1).bin');
  });

  it.runIf(process.platform === 'linux')('reads a file whose name is not valid UTF-8', async () => {
    const sourceDirectory = await createTestDirectory();
    await writeFile(Buffer.from(`${sourceDirectory}/caf\xe9.bin`, 'latin1'), 'abc');

    await runImport(sourceDirectory);

    expect(await user.listEntries()).toMatchObject([{ name: 'caf_.bin', sizeBytes: 3 }]);
  });

  it('refuses a source inside the data directory', async () => {
    const { stderr } = await runImport(server.context.contentStore.contentDirectory);

    expect(stderr).toContain('must not overlap DATA_DIRECTORY');
  });
});

describe('export', () => {
  it('refuses an output directory that holds files', async () => {
    const result = await runExport(await createTestDirectory({ 'a.bin': 'a' }));

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('is not empty') });
  });

  it('exports the other files when a path is too long for the file system', async () => {
    await user.createFile('a.bin', { content: 'a' });
    let parentId = user.rootFolderId;
    for (let depth = 0; depth < 17; depth++)
      parentId = (await user.createFolder('x'.repeat(255), parentId)).id;
    const outputDirectory = await createTestDirectory();

    const { exitCode } = await runExport(outputDirectory);

    expect(exitCode).toBe(1);
    expect(await readDirectoryTree(outputDirectory)).toEqual({ 'a.bin': 'a' });
  });

  it('keeps both files whose names differ only past the limit of the file system', async () => {
    for (const content of ['1', '2'])
      await user.createFile(`${'写'.repeat(200)}${content}.bin`, { content });
    const outputDirectory = await createTestDirectory();

    await runExport(outputDirectory);

    expect(Object.values(await readDirectoryTree(outputDirectory)).sort()).toEqual(['1', '2']);
  });
});

describe('verify', () => {
  it('names a damaged file and its owner', async () => {
    const folder = await user.createFolder('Taxes');
    const file = await user.createFile('a.bin', { parentId: folder.id, content: 'original' });
    const contentPath = server.context.contentStore.getPath(file.storageKey);
    await writeFile(contentPath, 'bit rot!');
    onTestFinished(() => writeFile(contentPath, 'original'));

    const result = await runAdminCommand(server, ['verify']);

    expect(result).toMatchObject({
      exitCode: 1,
      stdout: `damaged ${contentPath}: ${user.username}/Taxes/a.bin`,
    });
  });

  it('lists an unreferenced file, and succeeds', async () => {
    const contentPath = server.context.contentStore.getPath(randomUUID());
    await writeFile(contentPath, 'newer than the database');
    onTestFinished(() => rm(contentPath));

    const result = await runAdminCommand(server, ['verify']);

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining(`unreferenced ${contentPath}`),
    });
  });
});
