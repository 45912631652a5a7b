import { chooseFile } from "./chooseFile.web";
import type { Documents } from "./Documents";
import { download } from "./download.web";

export const createFileSheet = (): Documents => ({
  async save({ name, mimeType, parts }) {
    download(name, mimeType, parts);
    return true;
  },
  async open(maxBytes) {
    const file = await chooseFile();
    if (!file) return { ok: false, problem: "cancelled" };
    if (file.size > maxBytes) return { ok: false, problem: "tooLarge" };
    return { ok: true, value: await file.text() };
  },
});
