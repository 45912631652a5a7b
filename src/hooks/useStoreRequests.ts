import { useSetAtom } from "jotai";
import { useCallback, useEffect, useState } from "react";

import { askStoreAtom } from "../atoms/premiumAtoms";
import type { StoreAnswer, StoreRequest } from "../core/platform/Billing";

export interface Exchange {
  request: StoreRequest;
  /** Null while the store is being asked. */
  answer: StoreAnswer | null;
}

/** The latest exchange with the store. The first is a status check, which finds a renewal before the user pays twice. */
export function useStoreRequests() {
  const askStore = useSetAtom(askStoreAtom);
  const [last, setLast] = useState<Exchange | null>(null);

  const ask = useCallback(
    (request: StoreRequest) => {
      const asked: Exchange = { request, answer: null };
      setLast(asked);
      void askStore(request).then((answer) =>
        setLast((latest) => (latest === asked ? { request, answer } : latest)),
      );
    },
    [askStore],
  );
  useEffect(() => ask("getStatus"), [ask]);

  return { last, ask };
}
