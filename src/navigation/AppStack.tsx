import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";
import { useTheme } from "react-native-paper";

import { GameEndScreen } from "../features/game/screens/GameEndScreen";
import { GameScreen } from "../features/game/screens/GameScreen";
import { ScoresheetScreen } from "../features/game/screens/ScoresheetScreen";
import { HomeMenu } from "../features/home/components/HomeMenu";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import { PreferencesScreen } from "../features/settings/screens/PreferencesScreen";
import { NewGameScreen } from "../features/setup/screens/NewGameScreen";
import type { Routes } from "../ui/routes";
import { isTablet } from "../ui/spacing";
import * as later from "./lazyScreens";
import { ScreenBoundary } from "./ScreenBoundary";
import { StackHeader } from "./StackHeader";

const Stack = createNativeStackNavigator<Routes>();

// On Android, "all" ignores the rotation lock, and a tablet flat on the table would turn mid-game.
const TABLET_ORIENTATION = Platform.OS === "android" ? "default" : "all";

export function AppStack() {
  const { dark } = useTheme();
  const { t } = useTranslation();
  const tablet = isTablet(useWindowDimensions());
  return (
    <Stack.Navigator
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
      screenOptions={({ route }) => ({
        title: t(`title.${route.name}`),
        header: (props) => <StackHeader {...props} />,
        orientation: tablet ? TABLET_ORIENTATION : "portrait_up",
        statusBarStyle: dark ? "light" : "dark",
      })}
    >
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{ headerRight: () => <HomeMenu /> }}
      />
      <Stack.Screen name="Setup" component={NewGameScreen} />
      <Stack.Screen
        name="Game"
        component={GameScreen}
        options={{
          headerShown: false,
          // White's clock is already running, and a swipe near the edge is a hand on the clock.
          animation: "none",
          gestureEnabled: false,
          statusBarHidden: true,
          navigationBarHidden: true,
          autoHideHomeIndicator: true,
        }}
      />
      <Stack.Screen
        name="GameEnd"
        component={GameEndScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen name="Scoresheet" component={ScoresheetScreen} />
      <Stack.Screen name="Settings" component={PreferencesScreen} />
      <Stack.Screen name="Review" component={later.ReviewScreen} />
      <Stack.Screen name="Statistics" component={later.StatisticsScreen} />
      <Stack.Screen name="HeadToHead" component={later.HeadToHeadScreen} />
      <Stack.Screen name="Repertoire" component={later.RepertoireScreen} />
      <Stack.Screen name="Lesson" component={later.LessonScreen} />
      <Stack.Screen name="Club" component={later.ClubScreen} />
      <Stack.Screen name="JoinClub" component={later.JoinClubScreen} />
      <Stack.Screen name="Account" component={later.AccountScreen} />
      <Stack.Screen name="Scan" component={later.ScanScreen} />
      <Stack.Screen name="Premium" component={later.PremiumScreen} />
      <Stack.Screen name="Backup" component={later.SafekeepingScreen} />
      <Stack.Screen name="About" component={later.AppInfoScreen} />
      <Stack.Screen name="Licences" component={later.LicencesScreen} />
    </Stack.Navigator>
  );
}
