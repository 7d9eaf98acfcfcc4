import type { FileEntry } from '@hayloft/contract/entries';
import type { Label } from '@hayloft/contract/labels';
import type { WriteOperation } from '../writes/operations';

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Returns `labels` by name, as they will be once the server has applied `operations`. */
export function getVisibleLabels(labels: Label[] | null, operations: WriteOperation[]): Label[] {
  const labelsById = new Map(labels?.map((label) => [label.id, label]));
  for (const operation of operations) {
    if (operation.type === 'deleteLabel') labelsById.delete(operation.label.id);
    else if ('label' in operation) labelsById.set(operation.label.id, operation.label);
  }
  return [...labelsById.values()].sort((left, right) =>
    nameCollator.compare(left.name, right.name),
  );
}

export function getEntryLabels(entry: FileEntry, allLabels: Label[]): Label[] {
  return allLabels.filter((label) => entry.labelIds.includes(label.id));
}
