import Config from "react-native-config";

import { isHttps } from "../../models/address";

const apiUrl = Config.API_URL?.trim() ?? "";

/** From `.env` at build time. An empty string means that the setting is absent. */
export const config = {
  /** A release build sends no password or token in the clear. */
  apiUrl: __DEV__ || isHttps(apiUrl) ? apiUrl : "",
  analysisBoardUrl: Config.ANALYSIS_BOARD_URL ?? "",
};
