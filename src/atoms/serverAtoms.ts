import { atom } from "jotai";

import { connectBackend } from "../core/api/backend";
import type { Connection } from "../core/api/request";
import { config } from "../core/platform/config";
import { deviceAtom } from "./deviceAtoms";

export const connectionAtom = atom((get): Connection => ({
  baseUrl: config.apiUrl,
  isOnline: get(deviceAtom).isOnline,
}));

/** Sends no token: for signing in, and for ratings. */
export const publicBackendAtom = atom((get) =>
  connectBackend(get(connectionAtom)),
);
