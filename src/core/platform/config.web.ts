declare const BUILD_ENV: Record<string, string | undefined>;

export const config = {
  apiUrl: BUILD_ENV.API_URL ?? "",
  analysisBoardUrl: BUILD_ENV.ANALYSIS_BOARD_URL ?? "",
};
