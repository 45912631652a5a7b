import { CachesDirectoryPath, writeFile } from "react-native-fs";
import Share, { type ShareOptions } from "react-native-share";

import type { ShareSheet } from "./Device";

const open = async (options: ShareOptions) =>
  (await Share.open({ ...options, failOnCancel: false })).success;

export const createShareSheet = (): ShareSheet => ({
  async shareFile({ name, mimeType, text }) {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, text, "utf8");
    return open({ url: `file://${path}`, type: mimeType });
  },
  shareLink: (url) => open({ message: url }),
});
