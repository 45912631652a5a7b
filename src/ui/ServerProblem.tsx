import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { CallProblem } from "../hooks/useServerCall";
import { Button } from "./Button";
import { space } from "./spacing";
import { useColors } from "./theme";

/** Refusals that trying again cannot cure. */
const FINAL = [
  "alreadyInClub",
  "badPgn",
  "clubFull",
  "forbidden",
  "inviteNotValid",
  "noServer",
  "playerNotFound",
  "signedOut",
  "siteNotSetUp",
  "tooManyGames",
  "usernameTaken",
  "wrongCredentials",
] as const satisfies CallProblem[];

interface Props {
  problem: CallProblem | null;
  onRetry(): void;
  testID?: string;
}

/** Why a call to the server failed, with a retry where one can help. */
export function ServerProblem({
  problem,
  onRetry,
  testID = "server-problem",
}: Props) {
  const { t } = useTranslation();
  const color = useColors().error;
  if (!problem) return null;

  const final = FINAL.find((name) => name === problem);
  const passing = problem === "device" ? "errors.save" : "common.noConnection";
  return (
    <View style={styles.row} testID={testID}>
      <View role="alert" style={styles.text}>
        <Text variant="bodyLarge" style={{ color }}>
          {t(final ? `server.${final}` : passing)}
        </Text>
        {(problem === "tooManyRequests" || problem === "siteFailed") && (
          <Text variant="bodyMedium">{t(`server.${problem}`)}</Text>
        )}
      </View>
      {!final && (
        <Button mode="outlined" onPress={onRetry} testID={`${testID}-retry`}>
          {t("common.retry")}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  text: { flex: 1 },
});
