import { atom } from "jotai";
import { atomWithLazy } from "jotai/utils";

import type { StoreAnswer, StoreRequest } from "../core/platform/Billing";
import { connectBilling } from "../core/platform/connectBilling";
import { type Entitlement, SubscriptionSchema } from "../models/Entitlement";
import { deviceAtom } from "./deviceAtoms";
import { finishedGamesAtom } from "./libraryAtoms";
import { storedAtom } from "./storedAtom";

export const billingAtom = atomWithLazy(connectBilling);

export const subscriptionAtom = storedAtom("subscription", SubscriptionSchema);

export const entitlementAtom = atom((get): Entitlement => ({
  ...get(subscriptionAtom),
  finishedGames: get(finishedGamesAtom),
}));

/** How many purchases and restores have succeeded since start-up. */
const dealsAtom = atom(0);

/** Asks the store and keeps its answer. It never rejects, and a problem leaves access as it was. */
export const askStoreAtom = atom(
  null,
  async (get, set, request: StoreRequest): Promise<StoreAnswer> => {
    const deals = get(dealsAtom);
    let answer: StoreAnswer;
    try {
      answer = (await get(deviceAtom).isOnline())
        ? await get(billingAtom)[request]()
        : { ok: false, problem: { kind: "offline" } };
    } catch {
      return { ok: false, problem: { kind: "unavailable" } };
    }
    if (!answer.ok) return answer;

    if (request !== "getStatus") set(dealsAtom, (count) => count + 1);
    // A slow status from before a purchase must not take that purchase back.
    else if (get(dealsAtom) !== deals) return answer;
    // If the record cannot be written, it holds for this run and the store repeats it at the next.
    await set(subscriptionAtom, answer.value).catch(() => undefined);
    return answer;
  },
);
