import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from "@react-native-documents/picker";
import {
  appendFile,
  CachesDirectoryPath,
  unlink,
  writeFile,
} from "react-native-fs";

import type { Documents } from "./Documents";

async function unlessCancelled<Answer>(sheet: Promise<Answer[]>) {
  try {
    return (await sheet)[0] ?? null;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

// Not the share sheet: on Android that reports only which button closed it, not whether a file was written.
export const createFileSheet = (): Documents => ({
  async save({ name, mimeType, parts }) {
    const path = `${CachesDirectoryPath}/${name}`;
    try {
      await writeFile(path, "", "ascii");
      for (const part of parts) await appendFile(path, part, "ascii");
      const saved = await unlessCancelled(
        saveDocuments({
          sourceUris: [encodeURI(`file://${path}`)],
          fileName: name,
          mimeType,
          copy: true,
        }),
      );
      if (saved?.error) throw new Error(saved.error);
      return saved !== null;
    } finally {
      // The system clears the cache in the end, should this fail.
      await unlink(path).catch(() => undefined);
    }
  },
  async open(maxBytes) {
    // Any type may be picked, since drives and mail programs relabel files.
    const file = await unlessCancelled(pick());
    if (!file) return { ok: false, problem: "cancelled" };
    if ((file.size ?? 0) > maxBytes) return { ok: false, problem: "tooLarge" };
    // `fetch` decodes a local file natively, where react-native-fs does it in JavaScript.
    return { ok: true, value: await (await fetch(file.uri)).text() };
  },
});
