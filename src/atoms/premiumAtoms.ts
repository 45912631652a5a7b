import { atom } from "jotai";

import { type Entitlement, SubscriptionSchema } from "../models/Entitlement";
import { finishedGamesAtom } from "./libraryAtoms";
import { storedAtom } from "./storedAtom";

export const subscriptionAtom = storedAtom("subscription", SubscriptionSchema);

export const entitlementAtom = atom((get): Entitlement => ({
  ...get(subscriptionAtom),
  finishedGames: get(finishedGamesAtom),
}));
