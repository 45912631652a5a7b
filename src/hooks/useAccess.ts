import { useAtomValue } from "jotai";
import { useCallback, useSyncExternalStore } from "react";

import { entitlementAtom } from "../atoms/premiumAtoms";
import { freeGamesLeft, isPremium, isUnlocked } from "../models/Entitlement";

// One timer set for the expiry would miss a sleep of the device or a change of its date.
const EXPIRY_CHECK_MS = 10_000;

export function useAccess() {
  const entitlement = useAtomValue(entitlementAtom);
  const expires = entitlement.premium && entitlement.expiresAt !== null;
  const watchDate = useCallback(
    (check: () => void) => {
      if (!expires) return () => {};
      const timer = setInterval(check, EXPIRY_CHECK_MS);
      return () => clearInterval(timer);
    },
    [expires],
  );
  const premium = useSyncExternalStore(watchDate, () =>
    isPremium(entitlement, Date.now()),
  );
  return {
    premium,
    freeGames: freeGamesLeft(entitlement),
    /** Whether new analysis, statistics and lessons are open. */
    unlocked: isUnlocked(entitlement, Date.now()),
  };
}
