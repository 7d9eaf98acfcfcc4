import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** AsyncStorage rejects empty argument lists. */
export const keyValueStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async getItems(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  async setItems(items) {
    if (items.length > 0) await AsyncStorage.multiSet(items);
  },
  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
