import { Text } from "react-native-paper";

/** A word joiner keeps `…Cf6`, `d2-d4` and `O-O` from breaking at the end of a line. */
const withMovesWhole = (text: string) =>
  text.replace(/(…|[1-8O]-)(?=\w)/g, "$1\u2060");

export const LessonText = ({ children }: { children: string }) => (
  <Text variant="bodyLarge" accessibilityLanguage="fr" testID="lesson-text">
    {withMovesWhole(children)}
  </Text>
);
