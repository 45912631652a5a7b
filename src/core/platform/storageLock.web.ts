import { StorageRefusal } from "../storage/StorageRefusal";

/** Long enough for the page that a reload replaces to let go. */
const WAIT_MS = 2000;

let claimed = false;

/** Holds the database for the life of the page. A second tab must not even try to open it. */
export function claimStorage(): Promise<void> {
  if (claimed) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request("games", { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        claimed = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new StorageRefusal("otherTab")));
  });
}
