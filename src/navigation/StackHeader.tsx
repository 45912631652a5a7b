import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { Appbar } from "react-native-paper";

export function StackHeader({
  navigation,
  options,
  back,
}: NativeStackHeaderProps) {
  const { t } = useTranslation();
  return (
    <Appbar.Header mode="small">
      {back && (
        <Appbar.BackAction
          size={28}
          accessibilityLabel={t("common.back")}
          onPress={navigation.goBack}
          testID="back"
        />
      )}
      <Appbar.Content title={options.title} />
      {options.headerRight?.({ canGoBack: !!back })}
    </Appbar.Header>
  );
}
