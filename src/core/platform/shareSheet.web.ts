import type { ShareSheet } from "./Device";

export const createShareSheet = (): ShareSheet => ({
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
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
