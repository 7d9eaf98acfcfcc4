import type { KeyValueStorage } from '@/platform/storage';

/** The size of Android's SQLite cursor window. */
const MAX_VALUE_BYTES = 2_000_000;

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async listKeys(): Promise<string[]> {
    return [...this.items.keys()].sort();
  }

  async getItems(keys: string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.items.get(key) ?? null);
  }

  async setItems(items: [string, string][]): Promise<void> {
    for (const [key, value] of items) {
      if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES)
        throw new RangeError(`Value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
      this.items.set(key, value);
    }
  }

  async removeItems(keys: string[]): Promise<void> {
    for (const key of keys) this.items.delete(key);
  }
}
