import { isPrivateRoute } from "../../models/address";

declare const BUILD_ENV: Record<string, string | undefined>;

const apiUrl = new URL(BUILD_ENV.API_URL?.trim() || "api", location.href).href;

export const config = {
  apiUrl: isPrivateRoute(apiUrl) ? apiUrl : "",
  analysisBoardUrl: BUILD_ENV.ANALYSIS_BOARD_URL ?? "",
};
