import * as v from "valibot";

import { SessionSchema } from "../../models/Account";
import type { SessionVault } from "./SessionVault";

const StoredSchema = v.pipe(v.string(), v.parseJson(), SessionSchema);

/** A browser has no keychain; its storage is at least private to the app's origin. */
export function createSessionVault(server: string): SessionVault {
  const key = `session ${server}`;
  return {
    async read() {
      const read = v.safeParse(StoredSchema, localStorage.getItem(key));
      return read.success ? read.output : null;
    },
    keep: async (session) => localStorage.setItem(key, JSON.stringify(session)),
    clear: async () => localStorage.removeItem(key),
  };
}
