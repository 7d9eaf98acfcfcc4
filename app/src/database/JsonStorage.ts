import { createCancelledError } from '@/api/ApiError';
import type { KeyValueStorage } from '@/platform/storage';

/** Part of every key. A change to the shape of a stored value needs a new version and a migration. */
const FORMAT_VERSION = 'v1';

/** The JSON values below one key prefix of the key-value storage. */
export class JsonStorage {
  private readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    scope: string,
  ) {
    this.prefix = `${FORMAT_VERSION}/${scope}/`;
  }

  async listKeys(keyPrefix = ''): Promise<string[]> {
    const keys = await this.storage.listKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix + keyPrefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async getValue<Value>(key: string): Promise<Value | null> {
    const [value = null] = await this.getValues<Value>([key]);
    return value;
  }

  async getValues<Value>(keys: string[]): Promise<(Value | null)[]> {
    const texts = await this.storage.getItems(keys.map((key) => this.prefix + key));
    return texts.map((text) => (text === null ? null : (JSON.parse(text) as Value)));
  }

  setValue(key: string, value: unknown): Promise<void> {
    return this.setSerializedValue(key, JSON.stringify(value));
  }

  async setSerializedValue(key: string, json: string): Promise<void> {
    if (this.isClosed) throw createCancelledError();
    await this.storage.setItems([[this.prefix + key, json]]);
  }

  removeValues(keys: string[]): Promise<void> {
    return this.storage.removeItems(keys.map((key) => this.prefix + key));
  }

  /** Makes each later `setValue` reject with `cancelled`, so that none can follow an erasure. */
  close(): void {
    this.isClosed = true;
  }
}
