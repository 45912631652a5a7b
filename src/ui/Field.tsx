import { type StyleProp, View, type ViewStyle } from "react-native";
import { HelperText, TextInput, type TextInputProps } from "react-native-paper";

interface Props extends Omit<TextInputProps, "error" | "style" | "label"> {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled text field with its error beside it. */
export const Field = ({ label, error, style, ...input }: Props) => (
  <View style={style}>
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      error={!!error}
      autoCorrect={false}
      {...input}
    />
    {!!error && (
      <HelperText
        type="error"
        role="alert"
        padding="none"
        testID={input.testID && `${input.testID}-error`}
      >
        {error}
      </HelperText>
    )}
  </View>
);
