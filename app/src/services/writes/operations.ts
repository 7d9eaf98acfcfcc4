import { ENTRY_OPERATION_HANDLERS, type EntryOperation } from '../entries/entryOperations';
import { LABEL_OPERATION_HANDLERS, type LabelOperation } from '../labels/labelOperations';
import { COMMENT_OPERATION_HANDLERS, type CommentOperation } from '../comments/commentOperations';
import type { OperationHandler, OperationHandlers } from './OperationHandler';

/** Operations are persisted as JSON, so a change to their shape needs a migration. */
export type WriteOperation = EntryOperation | CommentOperation | LabelOperation;

const OPERATION_HANDLERS: OperationHandlers<WriteOperation> = {
  ...ENTRY_OPERATION_HANDLERS,
  ...COMMENT_OPERATION_HANDLERS,
  ...LABEL_OPERATION_HANDLERS,
};

export function getOperationHandler(operation: WriteOperation): OperationHandler<WriteOperation> {
  return OPERATION_HANDLERS[operation.type];
}
