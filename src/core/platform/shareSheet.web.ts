import type { ShareSheet } from "./Device";
import { download } from "./download.web";

export const createShareSheet = (): ShareSheet => ({
  async shareFile({ name, mimeType, text }) {
    download(name, mimeType, [text]);
    return true;
  },
  async shareLink(url) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(url);
      return true;
    }
    try {
      await navigator.share({ url });
      return true;
    } catch (error) {
      if ((error as DOMException).name === "AbortError") return false;
      throw error;
    }
  },
});
