import type { OperationHandlers } from '../writes/OperationHandler';

export type CommentOperation = never;

export const COMMENT_OPERATION_HANDLERS: OperationHandlers<CommentOperation> = {};
