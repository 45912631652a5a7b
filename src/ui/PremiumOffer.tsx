import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "./spacing";
import { StoreActions } from "./StoreActions";
import { useColors } from "./theme";

const BENEFITS = [
  { key: "analysis", icon: "chart-line" },
  { key: "statistics", icon: "chart-bar" },
  { key: "lessons", icon: "book-open-variant" },
] as const;

interface Props {
  title: string;
  /** Where the user stands. */
  status: string;
  testID: string;
}

/** What Premium opens, and how to get it. It scrolls as a whole screen, and takes its own height in a panel that scrolls. */
export function PremiumOffer({ title, status, testID }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const quiet = { color: colors.onSurfaceVariant };
  return (
    <ScrollView
      contentContainerStyle={[
        styles.offer,
        { paddingBottom: bottom + space.lg },
      ]}
      testID={testID}
    >
      <View style={styles.group}>
        <Text variant="headlineSmall" role="heading">
          {title}
        </Text>
        <Text variant="bodyLarge" style={quiet} testID="premium-status">
          {status}
        </Text>
      </View>
      <View style={styles.group}>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} style={styles.benefit}>
            <Icon source={icon} size={24} color={colors.primary} />
            <Text variant="bodyLarge" style={styles.fill}>
              {t(`premium.benefit.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      <StoreActions />
      <Text variant="bodyMedium" style={quiet}>
        {t("premium.alwaysFree")}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  offer: {
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    padding: space.lg,
    gap: space.lg,
  },
  group: { gap: space.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: space.md },
  fill: { flex: 1 },
});
