import { createMMKV } from "react-native-mmkv";

/** Apart from the app's own storage, so it outlives "Delete all data" as a real store would. */
export const devStorage = createMMKV({ id: "dev" });
