import AsyncStorage from "@react-native-async-storage/async-storage";
import { atom, type createStore } from "jotai";
import { atomWithStorage, createJSONStorage, unwrap } from "jotai/utils";
import * as v from "valibot";

export type Store = ReturnType<typeof createStore>;

/**
 * A small record kept in AsyncStorage. It reads synchronously, and is written with the fields that
 * change. The schema gives every field a fallback, which is also its first value.
 */
export function storedAtom<Value extends object>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
) {
  const initial = v.parse(schema, {});
  const json = createJSONStorage<Value>(() => AsyncStorage);
  const raw = atomWithStorage<Value>(key, initial, {
    ...json,
    async getItem(name: string) {
      const read = v.safeParse(schema, await json.getItem(name, initial));
      return read.success ? read.output : initial;
    },
  });
  const current = unwrap(raw, (previous) => previous ?? initial);
  const stored = atom(
    (get) => get(current),
    (get, set, change: Partial<Value>) =>
      set(raw, { ...get(current), ...change }),
  );
  /** Resolves once the stored value is in the atom, where it then stays. */
  async function load(store: Store) {
    store.sub(stored, () => {});
    await store.get(raw);
  }
  return Object.assign(stored, { load });
}
