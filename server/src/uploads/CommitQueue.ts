import type { Database } from '../database/connection';
import type { EntryRow } from '../entries/tables';
import { RequestError } from '../errors';
import { commitUploads, type StoredUpload } from './commitService';

/** Keeps a group of full batches below PostgreSQL's limit on statement parameters. */
const MAX_GROUP_SIZE = 8;

interface CommitRequest {
  uploads: StoredUpload[];
  resolve(entries: EntryRow[]): void;
  reject(error: unknown): void;
}

/** Gives one transaction to a user's uploads that would otherwise wait in turn for the same root. */
export class CommitQueue {
  private readonly requestsByUserId = new Map<string, CommitRequest[]>();

  constructor(private readonly database: Database) {}

  /** Has the outcome of `commitUploads`, but the result can include entries of other requests. */
  commitUploads(userId: string, uploads: StoredUpload[]): Promise<EntryRow[]> {
    return new Promise((resolve, reject) => {
      const request = { uploads, resolve, reject };
      const requests = this.requestsByUserId.get(userId);
      if (requests) requests.push(request);
      else void this.drainRequests(userId, [request]);
    });
  }

  private async drainRequests(userId: string, requests: CommitRequest[]): Promise<void> {
    this.requestsByUserId.set(userId, requests);
    while (requests.length > 0) await this.commitGroup(userId, requests.splice(0, MAX_GROUP_SIZE));
    this.requestsByUserId.delete(userId);
  }

  private async commitGroup(userId: string, group: CommitRequest[]): Promise<void> {
    const uploads = group.flatMap((request) => request.uploads);
    try {
      const entries = await this.database
        .transaction()
        .execute((transaction) => commitUploads(transaction, userId, uploads));
      for (const request of group) request.resolve(entries);
    } catch (error) {
      // A refusal has rolled the group back, and must fail only the request that caused it.
      const isRetriedSeparately = error instanceof RequestError && group.length > 1;
      for (const request of group) {
        if (isRetriedSeparately) await this.commitGroup(userId, [request]);
        else request.reject(error);
      }
    }
  }
}
