import { AppState } from "react-native";

import { askStoreAtom } from "../../../atoms/premiumAtoms";
import type { Store } from "../../../atoms/storedAtom";

/**
 * Learns of renewals and refunds, in the background: now, and whenever the app comes back to the
 * front. Returns the function that stops it.
 */
export function followStore(store: Store): () => void {
  const refresh = () => void store.set(askStoreAtom, "getStatus");
  refresh();
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") refresh();
  });
  return () => appState.remove();
}
