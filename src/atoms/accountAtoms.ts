import { atom } from "jotai";
import { unwrap } from "jotai/utils";

import { connectBackend } from "../core/api/backend";
import { dropClubCopies } from "../core/library/clubCopies";
import { createSessionVault } from "../core/platform/keychain";
import type { Session } from "../models/Account";
import { libraryAtom } from "./libraryAtoms";
import { connectionAtom } from "./serverAtoms";

const vaultAtom = atom((get) =>
  createSessionVault(get(connectionAtom).baseUrl),
);
const keptAtom = unwrap(atom((get) => get(vaultAtom).read()));
const changedAtom = atom<Session | null | undefined>(undefined);

/** Null when signed out; undefined until the keychain has answered. */
export const sessionAtom = atom((get) => {
  const changed = get(changedAtom);
  return changed === undefined ? get(keptAtom) : changed;
});

export const backendAtom = atom((get) =>
  connectBackend({ ...get(connectionAtom), token: get(sessionAtom)?.token }),
);

export const startSessionAtom = atom(
  null,
  async (get, set, session: Session) => {
    await get(vaultAtom).keep(session);
    set(changedAtom, session);
  },
);

/** The club's games leave the device with the sign-in. */
export const endSessionAtom = atom(null, async (get, set) => {
  set(changedAtom, null);
  await Promise.all([get(vaultAtom).clear(), dropClubCopies(get(libraryAtom))]);
});
