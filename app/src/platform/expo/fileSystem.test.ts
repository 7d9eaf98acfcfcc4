import { FakeFileSystem } from '@hayloft/dev/fakes/FakeFileSystem';
import { joinUri } from '@/utils/uris';
import { fileSystem as expoFileSystem } from './fileSystem';
import { hayloftFiles } from './hayloftFiles';

jest.mock('./hayloftFiles', () => ({ hayloftFiles: { appendRange: jest.fn() } }));

// The adapter runs on the in-memory native module that expo-file-system ships for tests.
describe.each([
  ['the Expo adapter', expoFileSystem],
  ['the fake', new FakeFileSystem()],
])('%s', (_name, fileSystem) => {
  let directoryCount = 0;
  let directory: string;
  const getUri = (...names: string[]) => joinUri(directory, ...names);

  beforeEach(async () => {
    directoryCount += 1;
    directory = joinUri(fileSystem.cacheDirectory, `test-${directoryCount}`);
    await fileSystem.createDirectory(directory);
    await fileSystem.writeText(getUri('source'), '0123456789');
  });

  it('returns null for the size of a missing file', async () => {
    expect(await fileSystem.getFileSize(getUri('missing'))).toBeNull();
  });

  it('replaces the destination of a move', async () => {
    await fileSystem.writeText(getUri('output'), 'previous');
    await fileSystem.moveFile(getUri('source'), getUri('output'));
    expect(await fileSystem.readText(getUri('output'))).toBe('0123456789');
  });

  it('lists a directory whose URI ends with a slash', async () => {
    expect(await fileSystem.listNames(`${directory}/`)).toEqual(['source']);
  });

  it('keeps the source of a copy', async () => {
    await fileSystem.copyFile(getUri('source'), getUri('output'));
    expect((await fileSystem.listNames(directory)).sort()).toEqual(['output', 'source']);
  });

  it('deletes a directory with its files', async () => {
    await fileSystem.deleteDirectory(directory);
    expect(await fileSystem.getFileSize(getUri('source'))).toBeNull();
  });

  it('lists a missing directory as empty', async () => {
    expect(await fileSystem.listNames(getUri('missing'))).toEqual([]);
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(fileSystem.deleteFile(getUri('missing'))).resolves.toBeUndefined();
  });
});

it('passes the offset and then the length of a range to the native module', async () => {
  await expoFileSystem.appendRange('file:///source', { offset: 6, length: 2 }, 'file:///output');
  expect(hayloftFiles.appendRange).toHaveBeenCalledWith('file:///source', 6, 2, 'file:///output');
});

describe('the fake of the native module', () => {
  const sourceUri = 'file:///cache/source';
  const outputUri = 'file:///cache/output';
  let fileSystem;

  beforeEach(async () => {
    fileSystem = new FakeFileSystem();
    await fileSystem.writeText(sourceUri, '0123456789');
  });

  it('appends ranges to a new file', async () => {
    await fileSystem.appendRange(sourceUri, { offset: 6, length: 2 }, outputUri);
    await fileSystem.appendRange(sourceUri, { offset: 1, length: 3 }, outputUri);
    expect(await fileSystem.readText(outputUri)).toBe('67123');
  });

  it('rejects a range past the end of the source', async () => {
    const result = fileSystem.appendRange(sourceUri, { offset: 8, length: 5 }, outputUri);
    await expect(result).rejects.toThrow('ends before byte 13');
  });

  it.each(['moveFile', 'copyFile'])(
    'loses the destination when %s finds no source',
    async (methodName) => {
      await fileSystem.writeText(outputUri, 'previous');

      await Promise.allSettled([fileSystem[methodName]('file:///cache/missing', outputUri)]);

      expect(await fileSystem.getFileSize(outputUri)).toBeNull();
    },
  );

  it('rejects a name that is not percent-encoded', async () => {
    const result = fileSystem.writeText('file:///cache/Invoice #1.txt', '');
    await expect(result).rejects.toThrow('not a percent-encoded file URI');
  });
});
