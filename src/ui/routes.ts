import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type Routes = {
  Home: undefined;
  Setup: undefined;
  Game: undefined;
  GameEnd: { gameId: string };
  Scoresheet: { gameId: string };
  Review: { gameId: string };
  Statistics: undefined;
  /** `since` is the start of the period chosen in Statistics; 0 for all time. */
  HeadToHead: { opponentId: string; since: number };
  Repertoire: undefined;
  Lesson: { lessonId: number };
  Club: undefined;
  JoinClub: undefined;
  Account: undefined;
  Scan: undefined;
  Premium: undefined;
  Settings: undefined;
  Backup: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
