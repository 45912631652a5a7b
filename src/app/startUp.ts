import { liveGameAtom } from "../atoms/gameAtoms";
import { openLibraryAtom } from "../atoms/libraryAtoms";
import { subscriptionAtom } from "../atoms/premiumAtoms";
import { preferencesAtom, uiLanguageAtom } from "../atoms/settingsAtoms";
import { lastSetupAtom } from "../atoms/setupAtoms";
import type { Store } from "../atoms/storedAtom";
import { translator } from "../core/i18n/translator";
import { loadGameInProgress } from "../core/storage/gameReads";
import { openDatabase } from "../core/storage/openDatabase";
import { keepClock } from "../features/game/services/clockKeeper";
import { followStore } from "../features/premium/services/followStore";

async function loadSettings(store: Store) {
  const stored = [preferencesAtom, lastSetupAtom, subscriptionAtom];
  await Promise.all(stored.map((record) => record.load(store)));
  const follow = () => translator.changeLanguage(store.get(uiLanguageAtom));
  store.sub(uiLanguageAtom, follow);
  await follow();
}

async function loadLibrary(store: Store) {
  const database = await openDatabase();
  await store.set(openLibraryAtom, database);
  store.set(liveGameAtom, await loadGameInProgress(database));
}

/** Reads what the first screen needs, and nothing more. What it starts runs for the life of the app. */
export async function startUp(store: Store): Promise<void> {
  const settings = loadSettings(store);
  // A failure to open the games is reported in the user's language, so it waits for the settings.
  await Promise.all([loadLibrary(store).finally(() => settings), settings]);
  keepClock(store);
  followStore(store);
}
