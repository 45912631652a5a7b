import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../../ui/spacing";

/** The part of a lesson that scrolls. A new `key` starts it from the top. */
export const Reading = ({ children }: { children: ReactNode }) => (
  <ScrollView style={styles.fill} contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.xs },
});
