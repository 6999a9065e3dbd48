import { createMMKV } from "react-native-mmkv";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

export const storage = createMMKV();

/** MMKV is synchronous, so a persisted store holds its saved state before the first render. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return {
    name,
    version: 1,
    storage: createJSONStorage(() => ({
      getItem: (key) => storage.getString(key) ?? null,
      setItem: (key, value) => storage.set(key, value),
      removeItem: (key) => void storage.remove(key),
    })),
  };
}
