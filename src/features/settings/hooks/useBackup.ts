import { useStore } from "jotai";
import { useState } from "react";

import { fileSheetAtom } from "../../../atoms/fileAtoms";
import { gameInProgressAtom, liveGameAtom } from "../../../atoms/gameAtoms";
import { libraryAtom } from "../../../atoms/libraryAtoms";
import { preferencesAtom } from "../../../atoms/settingsAtoms";
import type { Store } from "../../../atoms/storedAtom";
import {
  backupFileName,
  type BackupProblem,
  MAX_BACKUP_BYTES,
} from "../../../core/codes/backupFile";
import { makeBackup } from "../../../core/library/backingUp";
import type { Step } from "../../../core/library/Progress";
import { restoreBackup, type Tally } from "../../../core/library/restoring";
import { useLongJob } from "./useLongJob";

type Problem =
  | BackupProblem
  | "tooManyGames"
  | "unreadable"
  | "backupFailed"
  | "restoreFailed";

export type Outcome =
  | { type: "saved" }
  | { type: "restored"; tally: Tally }
  | { type: "failed"; problem: Problem };

/** Resolves to null when the user closed the file sheet. */
type Job = (store: Store, step: Step) => Promise<Outcome | null>;

const failed = (problem: Problem): Outcome => ({ type: "failed", problem });

const backUp: Job = async (store, step) => {
  const date = Date.now();
  const parts = await makeBackup(store.get(libraryAtom).database, step);
  if (!parts) return failed("tooManyGames");
  await step({ stage: "saving", done: 0, total: 0 });
  const name = backupFileName(date);
  const file = { name, mimeType: "application/json", parts };
  if (!(await store.get(fileSheetAtom).save(file))) return null;
  // The file is safe, even if its date cannot be kept.
  await store.set(preferencesAtom, { lastBackupAt: date }).catch(() => {});
  return { type: "saved" };
};

const restore: Job = async (store, step) => {
  const sheet = store.get(fileSheetAtom);
  const file = await sheet.open(MAX_BACKUP_BYTES).catch(() => null);
  if (!file) return failed("unreadable");
  if (!file.ok) {
    return file.problem === "cancelled" ? null : failed(file.problem);
  }
  await step({ stage: "checking", done: 0, total: 0 });
  const onClock = store.get(gameInProgressAtom)
    ? store.get(liveGameAtom)
    : null;
  const library = store.get(libraryAtom);
  const restored = await restoreBackup(library, file.value, onClock, step);
  if (!restored.ok) return failed(restored.problem);
  const { tally, forClock } = restored.value;
  if (forClock) store.set(liveGameAtom, forClock);
  return { type: "restored", tally };
};

export function useBackup() {
  const store = useStore();
  const { run, ...job } = useLongJob();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const start = (work: Job, onError: Problem) => async () => {
    setOutcome(null);
    setOutcome(
      await run((step) => work(store, step)).catch(() => failed(onError)),
    );
  };
  return {
    ...job,
    outcome,
    backUp: start(backUp, "backupFailed"),
    restore: start(restore, "restoreFailed"),
  };
}
