import type { OperationHandlers } from '../writes/OperationHandler';

export type LabelOperation = never;

export const LABEL_OPERATION_HANDLERS: OperationHandlers<LabelOperation> = {};
