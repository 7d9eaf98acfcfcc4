import { randomUUID } from 'node:crypto';
import type { LoginResponse, UserProfile } from '@hayloft/contract/auth';
import type { FileEntry } from '@hayloft/contract/entries';
import type { Role } from '@hayloft/contract/roles';
import {
  BATCH_CONTENT_TYPE,
  TUS_CONTENT_TYPE,
  TUS_VERSION,
  type UploadMetadata,
} from '@hayloft/contract/uploads';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

export const TEST_PASSWORD = 'test-password';

export interface TestUpload extends Partial<UploadMetadata> {
  content?: string | Buffer;
  /** More than the length of `content` leaves the upload incomplete. */
  sizeBytes?: number;
}

/** A signed-in HTTP client. `http` resolves for any status; the other methods throw on failure. */
export class TestUser {
  readonly http: AxiosInstance;
  readonly id: string;
  readonly username: string;
  readonly rootFolderId: string;

  constructor(
    readonly serverUrl: string,
    readonly token: string,
    profile: UserProfile,
  ) {
    this.http = axios.create({
      baseURL: serverUrl,
      headers: { Authorization: `Bearer ${token}` },
      validateStatus: null,
    });
    this.id = profile.id;
    this.username = profile.username;
    this.rootFolderId = profile.rootFolderId;
  }

  async createFolder(name: string, parentId = this.rootFolderId): Promise<FileEntry> {
    return requireSuccess(await this.http.post('/folders', { id: randomUUID(), parentId, name }));
  }

  async createFile(name: string, upload: TestUpload = {}): Promise<FileEntry> {
    return requireSuccess(await this.sendUpload({ name, ...upload })).entry;
  }

  replaceContent(file: FileEntry, content: string | Buffer): Promise<FileEntry> {
    return this.createFile(file.name, {
      fileId: file.id,
      baseRevision: file.revision ?? undefined,
      content,
    });
  }

  /** Sends a tus creation request with `content` as its body. */
  sendUpload(upload: TestUpload): Promise<AxiosResponse> {
    const { metadata, content, sizeBytes } = this.completeUpload(upload);
    const pairs = Object.entries(metadata).flatMap(([key, value]) =>
      value === undefined ? [] : `${key} ${Buffer.from(value).toString('base64')}`,
    );
    return this.http.post('/uploads', content, {
      headers: {
        'Tus-Resumable': TUS_VERSION,
        'Content-Type': TUS_CONTENT_TYPE,
        'Upload-Length': sizeBytes,
        'Upload-Metadata': pairs.join(','),
      },
    });
  }

  sendBatch(testUploads: TestUpload[]): Promise<AxiosResponse> {
    const uploads = testUploads.map((upload) => this.completeUpload(upload));
    const manifest = uploads.map(({ metadata, sizeBytes }) => ({ metadata, sizeBytes }));
    const parts = [
      Buffer.from(`${JSON.stringify(manifest)}\n`),
      ...uploads.map(({ content }) => content),
    ];
    return this.http.post('/uploads/batch', Buffer.concat(parts), {
      headers: { 'Content-Type': BATCH_CONTENT_TYPE },
    });
  }

  async getEntry(entryId: string): Promise<FileEntry> {
    return requireSuccess(await this.http.get(`/files/${entryId}`));
  }

  async listEntries(folderId = this.rootFolderId): Promise<FileEntry[]> {
    return requireSuccess(await this.http.get(`/folders/${folderId}/entries?limit=2000`)).entries;
  }

  async listNames(folderId = this.rootFolderId): Promise<string[]> {
    return (await this.listEntries(folderId)).map((entry) => entry.name);
  }

  async downloadContent(fileId: string): Promise<Buffer> {
    return requireSuccess(
      await this.http.get(`/files/${fileId}/content`, { responseType: 'arraybuffer' }),
    );
  }

  async trashEntry(entryId: string): Promise<void> {
    requireSuccess(await this.http.post('/files/trash', { fileIds: [entryId] }));
  }

  /** Writes the share directly, without a permission check or a notification. Returns its id. */
  async grantRole(entryId: string, invitee: TestUser, role: Role): Promise<string> {
    return requireSuccess(
      await this.http.post('/test/roles', { entryId, userId: invitee.id, role }),
    ).id;
  }

  private completeUpload({
    content = 'test content',
    sizeBytes = Buffer.byteLength(content),
    ...overrides
  }: TestUpload): { metadata: UploadMetadata; content: Buffer; sizeBytes: number } {
    const defaults = {
      fileId: randomUUID(),
      revision: randomUUID(),
      parentId: this.rootFolderId,
      name: 'upload.txt',
    };
    return { metadata: { ...defaults, ...overrides }, content: Buffer.from(content), sizeBytes };
  }
}

export function requireSuccess<Body>({ status, data, config }: AxiosResponse<Body>): Body {
  if (status >= 300)
    throw new Error(`${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`);
  return data;
}

export async function signInTestUser(serverUrl: string, username: string): Promise<TestUser> {
  const { data } = await axios.post<LoginResponse>(`${serverUrl}/auth/login`, {
    username,
    password: TEST_PASSWORD,
  });
  return new TestUser(serverUrl, data.token, data.account);
}

export async function createTestUser(
  server: { url: string },
  displayName = 'Test User',
): Promise<TestUser> {
  const username = `user-${randomUUID().slice(0, 8)}`;
  await axios.post(`${server.url}/test/users`, { username, displayName });
  return signInTestUser(server.url, username);
}
