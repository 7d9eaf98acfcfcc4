import type { SecureStorage } from '@/platform/storage';

export class FakeSecureStorage implements SecureStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    requireValidKey(key);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    requireValidKey(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    requireValidKey(key);
    this.items.delete(key);
  }
}

function requireValidKey(key: string): void {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore key ${key} has an invalid character`);
}
