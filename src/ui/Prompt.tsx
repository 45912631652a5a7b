import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";

interface Props {
  title: string;
  children: ReactNode;
  onDismiss(): void;
}

/** A Material dialog that stays narrow on a tablet. Shown for as long as it is rendered. */
export const Prompt = ({ title, children, onDismiss }: Props) => (
  <Portal>
    <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
      <Dialog.Title>{title}</Dialog.Title>
      {children}
    </Dialog>
  </Portal>
);

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "88%",
    maxWidth: 440,
    maxHeight: "90%",
  },
});
