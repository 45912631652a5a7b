import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { subscriptionAtom } from "../../../atoms/premiumAtoms";
import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import { useAccess } from "../../../hooks/useAccess";
import { FREE_GAMES } from "../../../models/Entitlement";
import { PremiumOffer } from "../../../ui/PremiumOffer";

export function PremiumScreen() {
  const { t } = useTranslation();
  const language = useAtomValue(uiLanguageAtom);
  const { expiresAt } = useAtomValue(subscriptionAtom);
  const { premium, freeGames, unlocked } = useAccess();

  function status() {
    if (premium) {
      return expiresAt === null
        ? t("premium.manage")
        : `${t("premium.until", { date: formatDate(expiresAt, language) })} ${t("premium.manage")}`;
    }
    if (!unlocked) return t("premium.quotaUsed", { games: FREE_GAMES });
    return freeGames > 0
      ? t("premium.quotaLeft", { count: freeGames })
      : t("premium.quotaLast");
  }

  return (
    <PremiumOffer
      title={t(premium ? "home.premium" : "home.freePlan")}
      status={status()}
      testID="premium-screen"
    />
  );
}
