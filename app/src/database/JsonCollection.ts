import pLimit from 'p-limit';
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
    this.itemIds = (await this.storage.getValue<string[]>(this.name)) ?? [];
    const items = await this.storage.getValues<Item>(this.itemIds.map((id) => this.getKey(id)));
    return items.filter((item) => item !== null);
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
      await this.saveIds(this.itemIds.filter((id) => id !== itemId));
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
