import { createMMKV } from "react-native-mmkv";
import { create } from "zustand";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

export const storage = createMMKV();

/** Counts failed saves, so that the app can say so. */
export const useStorageFailureStore = create(() => ({ failureCount: 0 }));

/** MMKV throws on a full disk. The change still holds in memory, so SOS keeps working. */
function saveItem(key: string, value: string): void {
  try {
    storage.set(key, value);
  } catch {
    useStorageFailureStore.setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
  }
}

/** MMKV is synchronous, so a persisted store holds its saved state before the first render. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return {
    name,
    version: 1,
    storage: createJSONStorage(() => ({
      getItem: (key) => storage.getString(key) ?? null,
      setItem: saveItem,
      removeItem: (key) => void storage.remove(key),
    })),
  };
}
