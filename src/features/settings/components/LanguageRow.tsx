import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { RadioButton } from "react-native-paper";

import { type Language, LANGUAGES } from "../../../models/Settings";
import { Prompt } from "../../../ui/Prompt";
import { space } from "../../../ui/spacing";
import { LinkRow } from "./LinkRow";

interface Props {
  title: string;
  icon: string;
  value: Language | null;
  /** What choosing no language means. */
  automatic: string;
  /** Shown after each language's name. */
  example?(language: Language): string;
  onChange(value: Language | null): void;
  testID: string;
}

export function LanguageRow({
  title,
  icon,
  value,
  automatic,
  example,
  onChange,
  testID,
}: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // Each language is named in itself, so that it can be found from any other.
  const nameOf = (language: Language | null) =>
    language
      ? [t("languageName", { lng: language }), example?.(language)]
          .filter(Boolean)
          .join(" · ")
      : automatic;

  return (
    <>
      <LinkRow
        {...{ title, icon, testID }}
        description={nameOf(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Prompt title={title} onDismiss={() => setOpen(false)}>
          <ScrollView contentContainerStyle={styles.list}>
            {[null, ...LANGUAGES].map((language) => (
              <RadioButton.Item
                key={language}
                mode="android"
                value={language ?? "auto"}
                label={nameOf(language)}
                status={language === value ? "checked" : "unchecked"}
                onPress={() => {
                  setOpen(false);
                  onChange(language);
                }}
                testID={`${testID}-${language ?? "auto"}`}
              />
            ))}
          </ScrollView>
        </Prompt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.sm, paddingBottom: space.lg },
});
