import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { corner, space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";

export function FrenchOnlyTag() {
  const { t } = useTranslation();
  const colors = useColors();
  if (useAtomValue(uiLanguageAtom) === "fr") return null;
  return (
    <Text
      variant="labelMedium"
      style={[
        styles.tag,
        {
          backgroundColor: colors.secondaryContainer,
          color: colors.onSecondaryContainer,
        },
      ]}
      testID="french-only"
    >
      {t("repertoire.frenchOnly")}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: corner.sm,
    overflow: "hidden",
  },
});
