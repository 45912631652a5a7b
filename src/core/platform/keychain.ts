import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";

import type { SessionVault } from "./SessionVault";

/** One entry for each server, so that a token goes only to the one that issued it. */
export function createSessionVault(server: string): SessionVault {
  const service = `session ${server}`;
  return {
    async read() {
      const entry = await getGenericPassword({ service }).catch(() => null);
      return entry ? { username: entry.username, token: entry.password } : null;
    },
    async keep({ username, token }) {
      const accessible = ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
      const options = { service, accessible };
      if (!(await setGenericPassword(username, token, options))) {
        throw new Error("The keychain refused the session");
      }
    },
    async clear() {
      await resetGenericPassword({ service });
    },
  };
}
