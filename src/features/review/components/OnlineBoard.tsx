import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";

import { deviceAtom } from "../../../atoms/deviceAtoms";
import { useNotices } from "../../../hooks/useNotices";
import type { Game } from "../../../models/Game";
import { Button } from "../../../ui/Button";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { boardLink } from "../logic/boardLink";

/** Opens the game on the online analysis board, or shares the link. */
export function OnlineBoard({ game, url }: { game: Game; url: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isOnline, shareSheet } = useAtomValue(deviceAtom);
  const { inform, warn } = useNotices();
  const [offline, setOffline] = useState(false);

  const withLink = (act: (link: string) => Promise<void>) => () => {
    const link = boardLink(url, game);
    if (link) act(link).catch(() => warn(t("review.linkFailed")));
    else warn(t("review.linkTooLong"));
  };
  const open = withLink(async (link) => {
    const online = await isOnline();
    setOffline(!online);
    if (online) await Linking.openURL(link);
  });
  const share = withLink(async (link) => {
    if (await shareSheet.shareLink(link)) inform(t("review.linkShared"));
  });

  return (
    <View style={styles.row}>
      {offline && (
        <Text
          role="alert"
          variant="bodyLarge"
          style={[styles.notice, { color: colors.error }]}
          testID="review-offline"
        >
          {t("common.noConnection")}
        </Text>
      )}
      <Button
        mode="outlined"
        icon="open-in-new"
        style={styles.grow}
        onPress={open}
        testID="review-online"
      >
        {t(offline ? "common.retry" : "review.online")}
      </Button>
      <IconButton
        icon="share-variant-outline"
        size={28}
        style={styles.icon}
        accessibilityLabel={t("review.shareLink")}
        onPress={share}
        testID="review-share-link"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  notice: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  icon: { margin: 0 },
});
