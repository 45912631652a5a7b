import { onDemand } from "../ui/onDemand";

export const ReviewScreen = onDemand(
  "ReviewScreen",
  () => import("../features/review/screens/ReviewScreen"),
);
export const StatisticsScreen = onDemand(
  "StatisticsScreen",
  () => import("../features/statistics/screens/StatisticsScreen"),
);
export const HeadToHeadScreen = onDemand(
  "HeadToHeadScreen",
  () => import("../features/statistics/screens/HeadToHeadScreen"),
);
export const RepertoireScreen = onDemand(
  "RepertoireScreen",
  () => import("../features/repertoire/screens/RepertoireScreen"),
);
export const LessonScreen = onDemand(
  "LessonScreen",
  () => import("../features/repertoire/screens/LessonScreen"),
);
export const ClubScreen = onDemand(
  "ClubScreen",
  () => import("../features/club/screens/ClubScreen"),
);
export const JoinClubScreen = onDemand(
  "JoinClubScreen",
  () => import("../features/club/screens/JoinClubScreen"),
);
export const AccountScreen = onDemand(
  "AccountScreen",
  () => import("../features/account/screens/AccountScreen"),
);
export const ScanScreen = onDemand(
  "ScanScreen",
  () => import("../features/handover/screens/ScanScreen"),
);
export const PremiumScreen = onDemand(
  "PremiumScreen",
  () => import("../features/premium/screens/PremiumScreen"),
);
export const SafekeepingScreen = onDemand(
  "SafekeepingScreen",
  () => import("../features/settings/screens/SafekeepingScreen"),
);
export const AppInfoScreen = onDemand(
  "AppInfoScreen",
  () => import("../features/settings/screens/AppInfoScreen"),
);
export const LicencesScreen = onDemand(
  "LicencesScreen",
  () => import("../features/settings/screens/LicencesScreen"),
);
