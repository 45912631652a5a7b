import { CachesDirectoryPath, writeFile } from "react-native-fs";
import Share, { type ShareOptions } from "react-native-share";

import type { ShareSheet } from "./Device";

// On Android false is not proof of a cancel: many apps that take a file answer as if they had not.
const open = async (options: ShareOptions) =>
  (await Share.open({ ...options, failOnCancel: false })).success;

export const createShareSheet = (): ShareSheet => ({
  async shareFile({ name, mimeType, text }) {
    // The library's FileProvider covers the cache folder, and no other that is ours.
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, text, "utf8");
    return open({ url: `file://${path}`, type: mimeType });
  },
  shareLink: (url) => open({ message: url }),
});
