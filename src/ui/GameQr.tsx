import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { makeGameCode } from "../core/codes/gameCode";
import type { Game } from "../models/Game";
import { QrCode } from "./QrCode";

export function GameQr({ game, testID }: { game: Game; testID: string }) {
  const { t } = useTranslation();
  const { text, timesLeftOut } = useMemo(() => makeGameCode(game), [game]);
  return (
    <>
      <QrCode value={text} label={t("handover.code")} testID={testID} />
      {timesLeftOut && <Text>{t("handover.timesLeftOut")}</Text>}
    </>
  );
}
