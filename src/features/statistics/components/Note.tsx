import { Text } from "react-native-paper";

import { useColors } from "../../../ui/theme";

/** Secondary text. */
export const Note = (props: { children: string; testID?: string }) => (
  <Text
    variant="bodyMedium"
    style={{ color: useColors().onSurfaceVariant }}
    {...props}
  />
);
