import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Divider, List } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import generated from "../../../generated/licences.json";
import type { Licence } from "../../../models/Licence";
import { CONTENT_WIDTH } from "../../../ui/spacing";
import { LicenceDialog } from "../components/LicenceDialog";

const WORKS = generated as Licence[];

export function LicencesScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState<Licence | null>(null);

  return (
    <>
      <FlatList
        data={WORKS}
        keyExtractor={(work) => work.source}
        renderItem={({ item }) => (
          <List.Item
            role="button"
            title={item.name}
            titleNumberOfLines={2}
            description={[
              item.role && t(`licences.role.${item.role}`),
              item.version,
              item.licence,
            ]
              .filter(Boolean)
              .join(" · ")}
            right={(props) => <List.Icon {...props} icon="chevron-right" />}
            onPress={() => setShown(item)}
            testID="licence-row"
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
        testID="licences-screen"
      />
      {shown && <LicenceDialog work={shown} onClose={() => setShown(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
});
