import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { IconButton, Menu } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gameInProgressAtom } from "../../../atoms/gameAtoms";
import { useStack } from "../../../ui/routes";
import { space } from "../../../ui/spacing";

const ENTRIES = [
  { route: "Statistics", icon: "chart-bar" },
  { route: "Repertoire", icon: "book-open-variant" },
  { route: "Club", icon: "account-group-outline" },
  { route: "Scan", icon: "qrcode-scan" },
  { route: "Settings", icon: "cog-outline" },
] as const;

export function HomeMenu() {
  const { t } = useTranslation();
  const stack = useStack();
  const playing = useAtomValue(gameInProgressAtom);
  const [open, setOpen] = useState(false);

  const corner = {
    x: useWindowDimensions().width - space.sm,
    y: useSafeAreaInsets().top + 56,
  };

  return (
    <>
      <IconButton
        icon="menu"
        size={28}
        accessibilityLabel={t("home.menu")}
        onPress={() => setOpen(true)}
        testID="home-menu"
      />
      {open && (
        <Menu
          visible
          anchor={corner}
          onDismiss={() => setOpen(false)}
          overlayAccessibilityLabel={t("common.close")}
        >
          {ENTRIES.filter(
            ({ route }) => !(playing && route === "Repertoire"),
          ).map(({ route, icon }) => (
            <Menu.Item
              key={route}
              leadingIcon={icon}
              title={t(`title.${route}`)}
              onPress={() => {
                setOpen(false);
                stack.navigate(route);
              }}
              testID={`menu-${route.toLowerCase()}`}
            />
          ))}
        </Menu>
      )}
    </>
  );
}
