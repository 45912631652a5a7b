import { useAtomValue, useSetAtom } from "jotai";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { ratingLinksAtom } from "../../../atoms/ratingAtoms";
import { publicBackendAtom } from "../../../atoms/serverAtoms";
import { Note } from "./Note";
import { RatingSite } from "./RatingSite";
import { Tile } from "./Tile";

/** Calls the server only once the user touches it, so Statistics opens offline. */
export function RatingsCard() {
  const { t } = useTranslation();
  const backend = useAtomValue(publicBackendAtom);
  const write = useSetAtom(ratingLinksAtom);
  const asked = useRef(false);

  function learnLabels() {
    if (asked.current) return;
    asked.current = true;
    backend
      .siteLabels()
      .then((labels) => write({ labels }))
      // The fetch that follows reports a failure.
      .catch(() => (asked.current = false));
  }

  return (
    <Tile title={t("ratings.title")} empty={false} testID="ratings-card">
      <Note>{t("ratings.help")}</Note>
      <RatingSite site="siteA" onUse={learnLabels} />
      <Divider />
      <RatingSite site="siteB" onUse={learnLabels} />
    </Tile>
  );
}
