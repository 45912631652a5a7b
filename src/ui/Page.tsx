import { useHeaderHeight } from "@react-navigation/elements";
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_WIDTH, space } from "./spacing";
import { useColors } from "./theme";

interface Props {
  children: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** For list rows, which bring their own margins. */
  flush?: boolean;
  testID?: string;
}

/** A scrolling screen, clear of the keyboard and the system bars, and narrow on a tablet. */
export function Page({ children, footer, flush, testID }: Props) {
  const { bottom, left, right } = useSafeAreaInsets();
  const colors = useColors();
  const headerHeight = useHeaderHeight();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
      testID={testID}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.column, !flush && styles.padded]}>{children}</View>
        {!footer && <View style={{ height: bottom }} />}
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: bottom, borderColor: colors.outlineVariant },
          ]}
        >
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  padded: { padding: space.lg, gap: space.lg },
  footer: { borderTopWidth: 1 },
  footerContent: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
});
