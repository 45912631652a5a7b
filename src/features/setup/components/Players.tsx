import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";

import { preferencesAtom } from "../../../atoms/settingsAtoms";
import type { LastSetup } from "../../../atoms/setupAtoms";
import type { Library } from "../../../core/library/library";
import { listOpponents } from "../../../core/storage/opponents";
import { useLibraryQuery } from "../../../hooks/useLibraryQuery";
import {
  MAX_NAME,
  nameOf,
  USER_COLORS,
  type UserColor,
} from "../../../models/Game";
import { nameKey } from "../../../models/Opponent";
import { otherSide, type Side, SIDES } from "../../../models/Side";
import { Field } from "../../../ui/Field";
import { Segments } from "../../../ui/Segments";
import { space } from "../../../ui/spacing";
import { Choice } from "./Choice";

type Seating = Pick<LastSetup, "whiteName" | "blackName" | "userColor">;

interface Props {
  value: Seating;
  onChange(change: Partial<Seating>): void;
}

const MOST_SUGGESTIONS = 12;
const readOpponents = (library: Library) => listOpponents(library.database);

export function Players({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { myName } = useAtomValue(preferencesAtom);
  const opponents = useLibraryQuery(readOpponents).data ?? [];
  const [focused, setFocused] = useState<Side | null>(null);
  const { whiteName, blackName, userColor } = value;

  const target = focused ?? (userColor === "black" ? "white" : "black");
  const typed = nameKey(nameOf(value, target));
  const seated = [nameKey(whiteName), nameKey(blackName)];
  const known = opponents.some(({ name }) => nameKey(name) === typed);
  const suggestions = opponents
    .filter(
      ({ name }) =>
        !seated.includes(nameKey(name)) &&
        (known || nameKey(name).includes(typed)),
    )
    .slice(0, MOST_SUGGESTIONS);

  const swapped = { whiteName: blackName, blackName: whiteName };
  function sitAt(side: UserColor) {
    // The user's own name goes with them.
    const nameIsAcross =
      side !== "none" &&
      !!myName &&
      nameKey(nameOf(value, otherSide(side))) === nameKey(myName);
    onChange({ userColor: side, ...(nameIsAcross && swapped) });
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        {SIDES.map((side) => (
          <Field
            key={side}
            label={t(`side.${side}`)}
            value={nameOf(value, side)}
            onChangeText={(name) => onChange({ [`${side}Name`]: name })}
            onFocus={() => setFocused(side)}
            maxLength={MAX_NAME}
            autoCapitalize="words"
            returnKeyType="done"
            style={styles.grow}
            testID={`name-${side}`}
          />
        ))}
        <IconButton
          icon="swap-horizontal"
          size={28}
          style={styles.swap}
          accessibilityLabel={t("setup.swap")}
          onPress={() =>
            onChange({
              ...swapped,
              userColor: userColor === "none" ? "none" : otherSide(userColor),
            })
          }
          testID="setup-swap"
        />
      </View>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          {suggestions.map(({ id, name }) => (
            <Choice
              key={id}
              label={name}
              icon="account-outline"
              onPress={() => onChange({ [`${target}Name`]: name })}
              testID="opponent-suggestion"
            />
          ))}
        </ScrollView>
      )}
      <Text variant="labelLarge">{t("setup.mySide")}</Text>
      <Segments
        value={userColor}
        onChange={sitAt}
        options={USER_COLORS.map((side) => ({
          value: side,
          label: t(`side.${side}`),
          testID: `mine-${side}`,
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
  swap: { margin: 0, marginTop: 6 },
});
