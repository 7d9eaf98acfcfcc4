import { hash, randomUUID } from 'node:crypto';
import { rm, stat, symlink, utimes, writeFile } from 'node:fs/promises';
import { MAX_FOLDER_DEPTH, MIB } from '@hayloft/contract/limits';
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

it('exports the content of an imported tree', async () => {
  const tree = {
    'a.bin': 'a',
    'empty.bin': '',
    'large.bin': 'abc'.repeat(MIB),
    'Fotos/Größe/b.bin': 'b',
  };
  const outputDirectory = await createTestDirectory();
  await runImport(await createTestDirectory(tree));

  const { exitCode } = await runExport(outputDirectory);

  expect(exitCode).toBe(0);
  expect(await readDirectoryTree(outputDirectory)).toEqual(tree);
});

it('exports the modification time of an imported file', async () => {
  const sourceDirectory = await createTestDirectory({ 'a.bin': 'a' });
  const outputDirectory = await createTestDirectory();
  const modifiedAt = new Date('2012-03-04T05:06:07Z');
  await utimes(`${sourceDirectory}/a.bin`, modifiedAt, modifiedAt);
  await runImport(sourceDirectory);

  await runExport(outputDirectory);

  expect((await stat(`${outputDirectory}/a.bin`)).mtime).toEqual(modifiedAt);
});

describe('import', () => {
  it('leaves the source unchanged', async () => {
    const tree = { 'a.bin': 'a', 'Photos/b.bin': 'b' };
    const sourceDirectory = await createTestDirectory(tree);

    await runImport(sourceDirectory);

    expect(await readDirectoryTree(sourceDirectory)).toEqual(tree);
  });

  it('adds each file once when the files fill several batches', async () => {
    const names = Array.from({ length: 800 }, (_, index) => `${index}.bin`);
    const tree = Object.fromEntries(names.map((name) => [name, name]));

    await runImport(await createTestDirectory(tree));

    const { data } = await user.http.get(`/folders/${user.rootFolderId}/entries?limit=1000`);
    expect(data.entries).toMatchObject(
      names.map((name) => ({ name, sha256: hash('sha256', name) })),
    );
  });

  it('merges a directory into the folder of its name, beside new folders', async () => {
    const folder = await user.createFolder('photos');

    await runImport(await createTestDirectory({ 'Music/a.bin': 'a', 'Photos/b.bin': 'b' }));

    expect(await user.listNames()).toEqual(['Music', 'photos']);
    expect(await user.listNames(folder.id)).toEqual(['b.bin']);
  });

  it('renames a directory whose name a file has', async () => {
    await user.createFile('Photos');

    await runImport(await createTestDirectory({ 'Photos/a.bin': 'a' }));

    expect(await user.listNames()).toEqual(['Photos (1)', 'Photos']);
  });

  it('adds the other files when a directory is nested too deeply', async () => {
    const tree = { 'a.bin': 'a', [`${'x/'.repeat(MAX_FOLDER_DEPTH + 1)}b.bin`]: 'b' };

    const result = await runImport(await createTestDirectory(tree));

    expect(result).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('Imported 1 files'),
    });
  });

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

  it('reports the file count and the size in a dry run', async () => {
    const { stdout } = await runImport(await createTestDirectory({ 'a.bin': 'abc' }), '--dry-run');

    expect(stdout).toBe('1 files to import (3 B), 0 imported earlier');
  });

  it('changes nothing in a dry run', async () => {
    const sourceDirectory = await createTestDirectory({ 'x/a.bin': 'abc' });

    const { exitCode } = await runImport(sourceDirectory, '--dry-run', '--into', 'NAS');

    expect(exitCode).toBe(0);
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

  it('gives invalid names distinct valid ones', async () => {
    await runImport(await createTestDirectory({ 'a:b.bin': '1', 'a?b.bin': '2' }));

    expect(await user.listNames()).toEqual(['a_b (1).bin', 'a_b.bin']);
  });

  it.each([
    ['invalid', 'a:b.bin', 'a_b.bin'],
    ['taken', 'a.bin', 'a (1).bin'],
  ])(
    'reports the new name of a file whose name is %s',
    async (_description, name, expectedName) => {
      await user.createFile('a.bin');

      const { stdout } = await runImport(await createTestDirectory({ [name]: '1' }));

      expect(stdout).toContain(`${name}": ${expectedName}`);
    },
  );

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
    await writeFile(contentPath, 'modified');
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
