import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceAtom } from "../atoms/deviceAtoms";
import { withOpening } from "../core/openings/withOpening";
import { makePgn, pgnFileName } from "../core/pgn/makePgn";
import type { Game } from "../models/Game";
import { useNotices } from "./useNotices";

export function useExport() {
  const { t } = useTranslation();
  const { shareSheet } = useAtomValue(deviceAtom);
  const { warn } = useNotices();
  return async (game: Game) => {
    try {
      await shareSheet.shareFile({
        name: pgnFileName(game),
        mimeType: "application/x-chess-pgn",
        text: makePgn(await withOpening(game)),
      });
    } catch {
      warn(t("errors.export"));
    }
  };
}
