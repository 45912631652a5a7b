import { useAtom, useAtomValue } from "jotai";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Divider, Text } from "react-native-paper";

import { ratingLinksAtom } from "../../../atoms/ratingAtoms";
import { publicBackendAtom } from "../../../atoms/serverAtoms";
import { space } from "../../../ui/spacing";
import { RatingSite } from "./RatingSite";

/** Calls the server only once the user touches it, so Statistics opens offline and unseen. */
export function RatingsCard() {
  const { t } = useTranslation();
  const backend = useAtomValue(publicBackendAtom);
  const [, write] = useAtom(ratingLinksAtom);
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
    <Card mode="outlined" testID="ratings-card">
      <Card.Content style={styles.content}>
        <Text variant="titleMedium" role="heading">
          {t("ratings.title")}
        </Text>
        <Text variant="bodyMedium">{t("ratings.help")}</Text>
        <RatingSite site="siteA" onUse={learnLabels} />
        <Divider />
        <RatingSite site="siteB" onUse={learnLabels} />
      </Card.Content>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
