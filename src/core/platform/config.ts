import Config from "react-native-config";

/** From `.env` at build time. An empty string means that the setting is absent. */
export const config = {
  apiUrl: Config.API_URL ?? "",
  analysisBoardUrl: Config.ANALYSIS_BOARD_URL ?? "",
};
