import { StyleSheet } from "react-native";
import { Button as PaperButton, type ButtonProps } from "react-native-paper";

import { TOUCH_TARGET } from "./spacing";

/** Paper's button at a height that a thumb can hit. */
export const Button = (props: ButtonProps) => (
  <PaperButton contentStyle={styles.content} {...props} />
);

const styles = StyleSheet.create({ content: { minHeight: TOUCH_TARGET } });
