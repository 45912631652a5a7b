import type { TFunction } from "i18next";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { billingAtom } from "../atoms/premiumAtoms";
import { useAccess } from "../hooks/useAccess";
import { type Exchange, useStoreRequests } from "../hooks/useStoreRequests";
import { isPremium } from "../models/Entitlement";
import { Button } from "./Button";
import { corner, space } from "./spacing";
import { useColors } from "./theme";

function noticeOf({ request, answer }: Exchange, t: TFunction): string | null {
  if (!answer) return null;
  if (answer.ok) {
    if (request === "getStatus" || isPremium(answer.value, Date.now())) {
      return null;
    }
    return t(
      `premium.${request === "restore" ? "nothingToRestore" : "pending"}`,
    );
  }
  switch (answer.problem.kind) {
    case "cancelled":
      return null;
    case "offline":
      return t("common.noConnection");
    case "unavailable":
      return t("premium.unavailable");
    case "refused":
      return t("premium.refused", { message: answer.problem.message });
  }
}

/** Subscribe and Restore purchase, with what the store answered. */
export function StoreActions() {
  const { t } = useTranslation();
  const colors = useColors();
  const { premium } = useAccess();
  const { simulated } = useAtomValue(billingAtom);
  const { last, ask } = useStoreRequests();
  const waiting = last && !last.answer ? last.request : null;
  const busy = waiting === "purchase" || waiting === "restore";
  const notice = last && noticeOf(last, t);

  return (
    <View style={styles.actions}>
      {!premium && (
        <Button
          mode="contained"
          disabled={busy}
          loading={waiting === "purchase"}
          onPress={() => ask("purchase")}
          testID="premium-subscribe"
        >
          {t("premium.subscribe")}
        </Button>
      )}
      <Button
        mode="outlined"
        disabled={busy}
        loading={waiting === "restore"}
        onPress={() => ask("restore")}
        testID="premium-restore"
      >
        {t("premium.restore")}
      </Button>
      {last && notice && (
        <View
          style={[styles.notice, { backgroundColor: colors.surfaceVariant }]}
        >
          <Text
            role="alert"
            variant="bodyMedium"
            style={styles.message}
            testID="premium-notice"
          >
            {notice}
          </Text>
          {!last.answer?.ok && (
            <Button onPress={() => ask(last.request)} testID="premium-retry">
              {t("common.retry")}
            </Button>
          )}
        </View>
      )}
      {simulated && (
        <Text
          variant="bodySmall"
          style={[styles.simulated, { color: colors.tertiary }]}
          testID="premium-simulated"
        >
          {t("premium.simulated")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: "stretch", gap: space.sm },
  notice: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: corner.md,
    paddingRight: space.xs,
  },
  message: { flex: 1, padding: space.md },
  simulated: { textAlign: "center" },
});
