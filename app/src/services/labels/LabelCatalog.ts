import type { Label } from '@hayloft/contract/labels';
import { createStore } from 'zustand/vanilla';
import { fetchLabels } from '@/api/labels';
import type { SessionCore } from '../createSessionCore';

const STORAGE_KEY = 'labels';

interface LabelState {
  /** The last known server state. Null until it has been loaded once. */
  labels: Label[] | null;
  error: unknown;
}

export function getLabelListKey(labelId: string): string {
  return `label/${labelId}`;
}

/**
 * Holds the user's labels, also offline. Screens resolve `FileEntry.labelIds` against them, so a
 * deleted label disappears from every cached listing without a rewrite of those listings.
 */
export class LabelCatalog {
  readonly store = createStore<LabelState>(() => ({ labels: null, error: null }));
  private activeRefresh: Promise<void> | null = null;

  constructor(private readonly options: Pick<SessionCore, 'api' | 'storage' | 'catalog'>) {}

  async restoreLabels(): Promise<void> {
    this.store.setState({ labels: await this.options.storage.getValue<Label[]>(STORAGE_KEY) });
  }

  /** Reports a failure in `store`. Concurrent calls share one request. */
  refreshLabels(): Promise<void> {
    this.activeRefresh ??= this.loadLabels()
      .catch((error: unknown) => this.store.setState({ error }))
      .finally(() => {
        this.activeRefresh = null;
      });
    return this.activeRefresh;
  }

  putLabel(label: Label): Promise<void> {
    return this.saveLabels([...this.listLabelsExcept(label.id), label]);
  }

  async removeLabel(labelId: string): Promise<void> {
    await this.saveLabels(this.listLabelsExcept(labelId));
    await this.options.catalog.removeListing(getLabelListKey(labelId));
  }

  private async loadLabels(): Promise<void> {
    this.store.setState({ error: null });
    const previousLabels = this.store.getState().labels;
    const labels = await fetchLabels(this.options.api);
    // The response can predate a write that was confirmed during the request.
    const isStale = this.store.getState().labels !== previousLabels;
    await (isStale ? this.loadLabels() : this.saveLabels(labels));
  }

  private listLabelsExcept(labelId: string): Label[] {
    return this.store.getState().labels?.filter((label) => label.id !== labelId) ?? [];
  }

  private saveLabels(labels: Label[]): Promise<void> {
    this.store.setState({ labels });
    return this.options.storage.setValue(STORAGE_KEY, labels);
  }
}
