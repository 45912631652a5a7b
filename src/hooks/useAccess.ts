import { useAtomValue } from "jotai";

import { entitlementAtom } from "../atoms/premiumAtoms";
import { freeGamesLeft, isPremium, isUnlocked } from "../models/Entitlement";

export function useAccess() {
  const entitlement = useAtomValue(entitlementAtom);
  const date = Date.now();
  return {
    premium: isPremium(entitlement, date),
    freeGames: freeGamesLeft(entitlement),
    /** Whether new analysis, statistics and lessons are open. */
    unlocked: isUnlocked(entitlement, date),
  };
}
