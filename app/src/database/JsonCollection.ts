import pLimit from 'p-limit';
import { logError } from '@/utils/errors';
import type { JsonStorage } from './JsonStorage';

/**
 * Stores each item under a key of its own, and their ids under `name`. Loading thus needs no scan
 * of all keys, whose number grows with the metadata cache.
 */
export class JsonCollection<Item extends { id: string }> {
  private itemIds: string[] = [];
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly storage: JsonStorage,
    private readonly name: string,
  ) {}

  /** Call before any other method. */
  async loadItems(): Promise<Item[]> {
    const storedIds = (await this.storage.getValue<string[]>(this.name)) ?? [];
    const values = await this.storage.getValues<Item>(storedIds.map((id) => this.getKey(id)));
    const items = values.filter((item) => item !== null);
    this.itemIds = items.map((item) => item.id);
    return items;
  }

  saveItem(item: Item): Promise<void> {
    return this.runExclusively(async () => {
      await this.storage.setValue(this.getKey(item.id), item);
      if (!this.itemIds.includes(item.id)) await this.saveIds([...this.itemIds, item.id]);
    });
  }

  removeItem(itemId: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.storage.removeValues([this.getKey(itemId)]);
      // This write can fail on a full phone. `loadItems` skips an id that has no item.
      await this.saveIds(this.itemIds.filter((id) => id !== itemId)).catch(logError);
    });
  }

  private async saveIds(itemIds: string[]): Promise<void> {
    await this.storage.setValue(this.name, itemIds);
    this.itemIds = itemIds;
  }

  private getKey(itemId: string): string {
    return `${this.name}/${itemId}`;
  }
}
