import type { FileEntry } from '@hayloft/contract/entries';
import type { Label } from '@hayloft/contract/labels';
import { createLabel, deleteLabel, labelEntries, updateLabel } from '@/api/labels';
import { hasErrorCode } from '@/utils/errors';
import { describeEntries } from '@/utils/formatting';
import type { OperationHandlers } from '../writes/OperationHandler';

/** `label` is the predicted state of the label after the operation. */
export type LabelOperation =
  | { type: 'createLabel'; label: Label }
  | { type: 'updateLabel'; label: Label }
  | { type: 'deleteLabel'; label: Label }
  | { type: 'setLabel'; label: Label; entries: FileEntry[]; isLabelled: boolean };

export const LABEL_OPERATION_HANDLERS: OperationHandlers<LabelOperation> = {
  createLabel: {
    getDescription: ({ label }) => `Create label “${label.name}”`,
    applyLocally() {},
    async sendRequest({ label: { id, name, color } }, { api, labelCatalog }, idempotencyKey) {
      await labelCatalog.putLabel(await createLabel(api, { id, name, color }, idempotencyKey));
    },
  },

  updateLabel: {
    getDescription: ({ label }) => `Edit label “${label.name}”`,
    applyLocally() {},
    async sendRequest({ label: { id, name, color } }, { api, labelCatalog }, idempotencyKey) {
      await labelCatalog.putLabel(await updateLabel(api, id, { name, color }, idempotencyKey));
    },
  },

  deleteLabel: {
    getDescription: ({ label }) => `Delete label “${label.name}”`,
    applyLocally() {},
    async sendRequest({ label }, { api, labelCatalog }, idempotencyKey) {
      await deleteLabel(api, label.id, idempotencyKey).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) throw error;
      });
      await labelCatalog.removeLabel(label.id);
    },
  },

  setLabel: {
    getDescription: ({ label, entries, isLabelled }) =>
      isLabelled
        ? `Add label “${label.name}” to ${describeEntries(entries)}`
        : `Remove label “${label.name}” from ${describeEntries(entries)}`,
    applyLocally({ label, entries, isLabelled }, entriesById) {
      for (const entry of entries.flatMap(({ id }) => entriesById.get(id) ?? [])) {
        const otherIds = entry.labelIds.filter((labelId) => labelId !== label.id);
        const labelIds = isLabelled ? [...otherIds, label.id] : otherIds;
        entriesById.set(entry.id, { ...entry, labelIds });
      }
    },
    async sendRequest(
      { label, entries, isLabelled },
      { api, catalog, labelCatalog },
      idempotencyKey,
    ) {
      const fileIds = entries.map((entry) => entry.id);
      const result = await labelEntries(api, label.id, { fileIds, isLabelled }, idempotencyKey);
      await labelCatalog.putLabel(result.label);
      await catalog.applyChange({ updatedEntries: result.entries });
    },
  },
};
