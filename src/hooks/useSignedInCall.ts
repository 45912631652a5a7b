import { useStore } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { backendAtom, endSessionAtom } from "../atoms/accountAtoms";
import { ApiFailure } from "../core/api/ApiFailure";
import type { Backend } from "../core/api/backend";
import { useNotices } from "./useNotices";
import { useServerCall } from "./useServerCall";

/** A call with the token. When the server no longer takes it, the session ends and `onSignedOut` runs. */
export function useSignedInCall(onSignedOut?: () => void) {
  const { t } = useTranslation();
  const { warn } = useNotices();
  const store = useStore();
  const call = useServerCall();
  const { run: runTask } = call;

  const run = useCallback(
    (task: (backend: Backend) => Promise<unknown>) =>
      runTask(async () => {
        try {
          await task(store.get(backendAtom));
        } catch (error) {
          if (!(error instanceof ApiFailure && error.problem === "signedOut")) {
            throw error;
          }
          warn(t("server.signedOut"));
          onSignedOut?.();
          await store.set(endSessionAtom);
        }
      }),
    [runTask, store, onSignedOut, warn, t],
  );
  return { ...call, run };
}
