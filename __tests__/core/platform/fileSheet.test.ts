import { pick, saveDocuments } from "@react-native-documents/picker";
import { appendFile } from "react-native-fs";
import Share from "react-native-share";

import { createFileSheet } from "../../../src/core/platform/fileSheet";
import { createShareSheet } from "../../../src/core/platform/shareSheet";

const mockDisk = new Map<string, string>();

jest.mock("react-native-fs", () => ({
  CachesDirectoryPath: "/app data/cache",
  writeFile: async (path: string, text: string) => mockDisk.set(path, text),
  appendFile: jest.fn(async (path: string, text: string) =>
    mockDisk.set(path, mockDisk.get(path) + text),
  ),
  unlink: async (path: string) => mockDisk.delete(path),
}));
jest.mock("@react-native-documents/picker", () => ({
  ...jest.requireActual(
    "../../../node_modules/@react-native-documents/picker/src/errors",
  ),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock("react-native-share", () => ({ open: jest.fn() }));

const CANCELLED = { code: "OPERATION_CANCELED" };
const answer = (call: unknown) => call as jest.Mock;

beforeEach(() => mockDisk.clear());

describe("saving through the file sheet", () => {
  const file = {
    name: "b.json",
    mimeType: "application/json",
    parts: ["[", "]"],
  };
  const save = () => createFileSheet().save(file);
  afterEach(() => expect(mockDisk.size).toBe(0));

  test("hands over the whole file", async () => {
    let handed;
    answer(saveDocuments).mockImplementationOnce(async (options) => {
      handed = { ...options, text: mockDisk.get("/app data/cache/b.json") };
      return [{ uri: "content://drive/1", name: "b.json", error: null }];
    });
    expect(await save()).toBe(true);
    expect(handed).toMatchObject({
      sourceUris: ["file:///app%20data/cache/b.json"],
      fileName: "b.json",
      text: "[]",
    });
  });

  test("a closed sheet is no success", async () => {
    answer(saveDocuments).mockRejectedValueOnce(CANCELLED);
    expect(await save()).toBe(false);
  });

  test("an error that Android puts in its answer is a failure", async () => {
    const error = "No data was copied to the destination file";
    answer(saveDocuments).mockResolvedValueOnce([{ error }]);
    await expect(save()).rejects.toThrow(error);
  });

  test("a full disk is a failure", async () => {
    answer(appendFile).mockRejectedValueOnce(new Error("ENOSPC"));
    await expect(save()).rejects.toThrow("ENOSPC");
  });
});

describe("opening through the file sheet", () => {
  const uri = "content://drive/1";
  const open = () => createFileSheet().open(10);
  const read = jest.spyOn(globalThis, "fetch");
  beforeEach(() => read.mockReset().mockResolvedValue(new Response("[]")));
  afterAll(() => read.mockRestore());

  test.each([10, null])("reads a file of size %s", async (size) => {
    answer(pick).mockResolvedValueOnce([{ uri, size }]);
    expect(await open()).toEqual({ ok: true, value: "[]" });
    expect(read).toHaveBeenCalledWith(uri);
  });

  test("refuses an oversized file unread", async () => {
    answer(pick).mockResolvedValueOnce([{ uri, size: 11 }]);
    expect(await open()).toEqual({ ok: false, problem: "tooLarge" });
    expect(read).not.toHaveBeenCalled();
  });

  test("tells a closed sheet from a missing one", async () => {
    answer(pick).mockRejectedValueOnce(CANCELLED);
    expect(await open()).toEqual({ ok: false, problem: "cancelled" });
    const missing = { code: "UNABLE_TO_OPEN_FILE_TYPE" };
    answer(pick).mockRejectedValueOnce(missing);
    await expect(open()).rejects.toBe(missing);
  });
});

describe("the share sheet", () => {
  const mimeType = "application/x-chess-pgn";
  const share = () =>
    createShareSheet().shareFile({ name: "a.pgn", mimeType, text: "1. e4" });

  test.each([
    [{ success: true, message: "com.apple.UIKit.activity.Mail" }, true],
    [{ success: false, dismissedAction: true, message: "CANCELED" }, false],
  ])("reports %j as %s", async (result, shared) => {
    answer(Share.open).mockResolvedValueOnce(result);
    expect(await share()).toBe(shared);
    expect(mockDisk.get("/app data/cache/a.pgn")).toBe("1. e4");
    expect(Share.open).toHaveBeenLastCalledWith({
      url: "file:///app data/cache/a.pgn",
      type: mimeType,
      failOnCancel: false,
    });
  });

  test("rejects when no app can take the file", async () => {
    answer(Share.open).mockRejectedValueOnce(new Error("not_available"));
    await expect(share()).rejects.toThrow("not_available");
  });
});
