import { splitIntoChunks } from '@hayloft/contract/arrays';
import type { FileEntry } from '@hayloft/contract/entries';
import {
  getLabelNameTakenMessage,
  labelFieldsSchema,
  type Label,
  type LabelFields,
} from '@hayloft/contract/labels';
import { MAX_IDS_PER_REQUEST } from '@hayloft/contract/limits';
import { getNameKey } from '@hayloft/contract/names';
import { UserFacingError } from '@/utils/errors';
import type { SessionCore } from '../createSessionCore';
import { getVisibleLabels } from './visibleLabels';

type LabelCommandOptions = Pick<
  SessionCore,
  'platform' | 'account' | 'labelCatalog' | 'writeQueue'
>;

/** Validates and queues writes to labels. Each method resolves once its write is persisted. */
export class LabelCommands {
  constructor(private readonly options: LabelCommandOptions) {}

  async createLabel(fields: LabelFields): Promise<Label> {
    const { platform, account, writeQueue } = this.options;
    const id = platform.createUuid();
    const label = { id, ownerId: account.id, entryCount: 0, ...this.validateFields(id, fields) };
    await writeQueue.enqueueWrite({ type: 'createLabel', label });
    return label;
  }

  async updateLabel(previousLabel: Label, fields: LabelFields): Promise<void> {
    const label = { ...previousLabel, ...this.validateFields(previousLabel.id, fields) };
    await this.options.writeQueue.enqueueWrite({ type: 'updateLabel', label });
  }

  deleteLabel(label: Label): Promise<void> {
    return this.options.writeQueue.enqueueWrite({ type: 'deleteLabel', label });
  }

  /** Adds `label` to `entries` or, when `isLabelled` is false, removes it from them. */
  async setLabel(label: Label, entries: FileEntry[], isLabelled: boolean): Promise<void> {
    const changedEntries = entries.filter(
      (entry) => entry.labelIds.includes(label.id) !== isLabelled,
    );
    let { entryCount } = label;
    for (const chunk of splitIntoChunks(changedEntries, MAX_IDS_PER_REQUEST)) {
      entryCount = Math.max(0, entryCount + (isLabelled ? chunk.length : -chunk.length));
      await this.options.writeQueue.enqueueWrite({
        type: 'setLabel',
        label: { ...label, entryCount },
        entries: chunk,
        isLabelled,
      });
    }
  }

  /** Returns the normalized fields, or throws when they are invalid or the name is taken. */
  private validateFields(labelId: string, fields: LabelFields): LabelFields {
    const { data, error } = labelFieldsSchema.safeParse(fields);
    if (error) throw new UserFacingError(error.issues[0]?.message);

    const { labelCatalog, writeQueue } = this.options;
    const labels = getVisibleLabels(
      labelCatalog.store.getState().labels,
      writeQueue.getOperations(),
    );
    if (
      labels.some(({ id, name }) => id !== labelId && getNameKey(name) === getNameKey(data.name))
    ) {
      throw new UserFacingError(getLabelNameTakenMessage(data.name));
    }
    return data;
  }
}
