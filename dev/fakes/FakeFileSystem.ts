import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';
import type { ByteRange, FileSystem } from '@/platform/files';
import { joinUri } from '@/utils/uris';

const MAX_NAME_BYTES = 255;
/** A phone parses "#", "?" and "%" as URI syntax, so an unencoded name addresses another file. */
const ENCODED_FILE_URI = /^file:\/\/(\/([\w.!~*'()-]|%[0-9A-F]{2})*)+$/;

/** An in-memory file system that fails where a phone's does. */
export class FakeFileSystem implements FileSystem {
  readonly documentDirectory = 'file:///documents/';
  readonly cacheDirectory = 'file:///cache/';
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  /** While true, every write fails. */
  isFull = false;
  /** A write fails when the files would exceed this. */
  capacityBytes = Infinity;
  private readonly directories = new Set(['file:///documents', 'file:///cache']);
  private temporaryFileCount = 0;

  readFile(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`File ${uri} does not exist`);
    return bytes;
  }

  writeFile(uri: string, bytes: Uint8Array): void {
    this.requireWritablePath(uri);
    const addedBytes = bytes.length - (this.files.get(uri)?.length ?? 0);
    if (this.isFull || addedBytes > this.countFreeBytes())
      throw new Error(`No space left on device for ${uri}`);
    this.files.set(uri, new Uint8Array(bytes));
  }

  /** Returns the URI of a new file in the cache directory. */
  writeTemporaryFile(bytes: Uint8Array): string {
    this.temporaryFileCount += 1;
    const uri = `${this.cacheDirectory}temporary-${this.temporaryFileCount}`;
    this.writeFile(uri, bytes);
    return uri;
  }

  async getFileSize(uri: string): Promise<number | null> {
    return this.files.get(uri)?.length ?? null;
  }

  async getDirectorySize(uri: string): Promise<number> {
    return this.countBytes(getChildPrefix(uri));
  }

  async getFreeBytes(): Promise<number> {
    return this.isFull ? 0 : this.countFreeBytes();
  }

  async listNames(directoryUri: string): Promise<string[]> {
    const prefix = getChildPrefix(directoryUri);
    return [...this.files.keys(), ...this.directories]
      .filter((uri) => `${getParentUri(uri)}/` === prefix)
      .map((uri) => decodeURIComponent(uri.slice(prefix.length)));
  }

  async readText(uri: string): Promise<string> {
    return new TextDecoder().decode(this.readFile(uri));
  }

  async writeText(uri: string, text: string): Promise<void> {
    // A write that fails has already truncated the file.
    if (this.files.has(uri)) this.files.set(uri, new Uint8Array());
    this.writeFile(uri, new TextEncoder().encode(text));
  }

  async createDirectory(uri: string): Promise<void> {
    requireValidUri(uri);
    if (this.files.has(uri)) throw new Error(`${uri} is a file`);
    for (let directory = uri; directory.includes('///'); directory = getParentUri(directory))
      this.directories.add(directory);
  }

  async excludeFromBackup(directoryUri: string): Promise<void> {
    if (!this.directories.has(directoryUri))
      throw new Error(`Directory ${directoryUri} does not exist`);
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.requireWritablePath(destinationUri);
    this.files.delete(destinationUri);
    this.files.set(destinationUri, this.readFile(sourceUri));
    this.files.delete(sourceUri);
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.files.delete(destinationUri);
    this.writeFile(destinationUri, this.readFile(sourceUri));
  }

  async appendRange(
    sourceUri: string,
    { offset, length }: ByteRange,
    destinationUri: string,
  ): Promise<void> {
    const bytes = this.readFile(sourceUri).subarray(offset, offset + length);
    this.writeFile(
      destinationUri,
      concatBytes(this.files.get(destinationUri) ?? new Uint8Array(), bytes),
    );
    if (bytes.length < length)
      throw new RangeError(`${sourceUri} ends before byte ${offset + length}`);
  }

  async deleteFile(uri: string): Promise<void> {
    this.files.delete(uri);
  }

  async deleteDirectory(uri: string): Promise<void> {
    const prefix = getChildPrefix(uri);
    for (const collection of [this.files, this.directories]) {
      for (const itemUri of collection.keys()) {
        if (`${itemUri}/`.startsWith(prefix)) collection.delete(itemUri);
      }
    }
  }

  async computeSha256(uri: string): Promise<string> {
    return bytesToHex(sha256(this.readFile(uri)));
  }

  private countBytes(uriPrefix: string): number {
    return [...this.files]
      .filter(([uri]) => uri.startsWith(uriPrefix))
      .reduce((byteCount, [, bytes]) => byteCount + bytes.length, 0);
  }

  private countFreeBytes(): number {
    return this.capacityBytes === Infinity ? Infinity : this.capacityBytes - this.countBytes('');
  }

  private requireWritablePath(uri: string): void {
    const parentUri = getParentUri(uri);
    if (!this.directories.has(parentUri)) throw new Error(`Directory ${parentUri} does not exist`);
    if (this.directories.has(uri)) throw new Error(`${uri} is a directory`);
    requireValidUri(uri);
  }
}

function requireValidUri(uri: string): void {
  if (!ENCODED_FILE_URI.test(uri)) throw new URIError(`${uri} is not a percent-encoded file URI`);
  const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  if (new TextEncoder().encode(name).length > MAX_NAME_BYTES)
    throw new Error(`File name ${name} exceeds ${MAX_NAME_BYTES} bytes`);
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** Accepts `directoryUri` with or without a trailing slash. */
function getChildPrefix(directoryUri: string): string {
  return `${joinUri(directoryUri)}/`;
}
