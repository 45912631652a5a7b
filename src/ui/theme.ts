import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from "react-native-paper";

/** Each file is its own family, which is the one spelling that iOS, Android and browsers share. */
export const FONT = {
  regular: "SourceSans3-Regular",
  bold: "SourceSans3-SemiBold",
} as const;

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
      variant,
      {
        ...font,
        ...("fontSize" in font &&
          font.fontSize <= 16 && { fontSize: font.fontSize + 1 }),
        fontFamily: /^(body|default)/.test(variant) ? FONT.regular : FONT.bold,
        fontWeight: "normal",
        letterSpacing: 0,
      },
    ]),
  ) as MD3Theme["fonts"],
});

/** The same in both themes: the pieces are drawn for a light board. */
export const BOARD_COLORS = {
  light: "#F0ECE0",
  dark: "#93A9CE",
  coordinate: "#1B2A47",
  lastMove: "rgba(255, 210, 70, 0.62)",
  selected: "rgba(32, 150, 84, 0.55)",
  check: "rgba(224, 48, 40, 0.65)",
  target: "rgba(12, 96, 50, 0.8)",
  arrow: "#14713D",
  veil: "rgba(15, 20, 30, 0.55)",
} as const;

export const paperLight = {
  ...MD3LightTheme,
  roundness: 2,
  fonts,
  colors: {
    ...MD3LightTheme.colors,
    primary: "#1F4FA8",
    onPrimary: "#FFFFFF",
    primaryContainer: "#DAE4FA",
    onPrimaryContainer: "#0B2456",
    secondary: "#4F5B73",
    onSecondary: "#FFFFFF",
    secondaryContainer: "#DAE4FA",
    onSecondaryContainer: "#0B2456",
    tertiary: "#7A5200",
    onTertiary: "#FFFFFF",
    tertiaryContainer: "#FFE3A6",
    onTertiaryContainer: "#2B1C00",
    error: "#B3261E",
    onError: "#FFFFFF",
    errorContainer: "#FBDDD9",
    onErrorContainer: "#480B07",
    background: "#FBFAF6",
    onBackground: "#171C26",
    surface: "#FBFAF6",
    onSurface: "#171C26",
    surfaceVariant: "#E9E8E1",
    onSurfaceVariant: "#464C59",
    outline: "#727886",
    outlineVariant: "#C9D0DE",
    inverseSurface: "#272D39",
    inverseOnSurface: "#F1F1EC",
    inversePrimary: "#AEC6FF",
    backdrop: "rgba(15, 20, 30, 0.5)",
    elevation: {
      level0: "transparent",
      level1: "#FFFFFF",
      level2: "#F3F4F5",
      level3: "#EFF1F5",
      level4: "#ECEFF4",
      level5: "#E8ECF4",
    },
    lowTime: "#FFB82E",
    onLowTime: "#241700",
    success: "#14713D",
  },
};

export type ChessTheme = typeof paperLight;

export const carbonDark: ChessTheme = {
  ...MD3DarkTheme,
  roundness: 2,
  fonts,
  colors: {
    ...MD3DarkTheme.colors,
    primary: "#AEC6FF",
    onPrimary: "#0B2456",
    primaryContainer: "#21417F",
    onPrimaryContainer: "#DAE4FA",
    secondary: "#BCC6DC",
    onSecondary: "#252F43",
    secondaryContainer: "#2B3C60",
    onSecondaryContainer: "#DAE4FA",
    tertiary: "#F3C366",
    onTertiary: "#3F2A00",
    tertiaryContainer: "#5B3F00",
    onTertiaryContainer: "#FFE3A6",
    error: "#FFB4AA",
    onError: "#5F120D",
    errorContainer: "#85201A",
    onErrorContainer: "#FBDDD9",
    background: "#10141C",
    onBackground: "#E4E6EC",
    surface: "#10141C",
    onSurface: "#E4E6EC",
    surfaceVariant: "#262C39",
    onSurfaceVariant: "#C0C6D4",
    outline: "#8B92A1",
    outlineVariant: "#394256",
    inverseSurface: "#E4E6EC",
    inverseOnSurface: "#272D39",
    inversePrimary: "#1F4FA8",
    backdrop: "rgba(0, 0, 0, 0.6)",
    elevation: {
      level0: "transparent",
      level1: "#181D28",
      level2: "#1D2330",
      level3: "#222938",
      level4: "#242C3C",
      level5: "#283143",
    },
    lowTime: "#FFB82E",
    onLowTime: "#241700",
    success: "#7FD69F",
  },
};

export const useColors = () => useTheme<ChessTheme>().colors;
