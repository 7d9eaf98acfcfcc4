import type { FileEntry } from '@hayloft/contract/entries';
import type { ApiClient } from '@/api/ApiClient';
import type { EntryCatalog } from '../entries/EntryCatalog';
import type { LabelCatalog } from '../labels/LabelCatalog';
import type { CommentCatalog } from '../comments/CommentCatalog';

export interface WriteContext {
  api: ApiClient;
  catalog: EntryCatalog;
  commentCatalog: CommentCatalog;
  labelCatalog: LabelCatalog;
}

export interface OperationHandler<Operation> {
  /** Returns the text that names the operation to the user, such as "Delete 3 items". */
  getDescription(operation: Operation): string;
  /** Predicts the effect on `entriesById`. Applying an operation twice equals applying it once. */
  applyLocally(operation: Operation, entriesById: Map<string, FileEntry>): void;
  /** Sends the request, and stores the confirmed result. */
  sendRequest(operation: Operation, context: WriteContext, idempotencyKey: string): Promise<void>;
}

export type OperationHandlers<Operation extends { type: string }> = {
  [Type in Operation['type']]: OperationHandler<Extract<Operation, { type: Type }>>;
};
