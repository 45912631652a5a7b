import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAccess } from "../hooks/useAccess";
import { FREE_GAMES } from "../models/Entitlement";
import { PremiumOffer } from "./PremiumOffer";

/** Its children while they are open to the user, and otherwise the paywall in their place. */
export function PremiumGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  if (useAccess().unlocked) return children;
  return (
    <PremiumOffer
      title={t("premium.locked")}
      status={t("premium.quotaUsed", { games: FREE_GAMES })}
      testID="paywall"
    />
  );
}
