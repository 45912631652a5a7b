import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";

import { dependencies } from "../../package.json";
import { autolinking, filesIn, reactNative, read } from "./project";

const { libraries } = autolinking();

const linkedOn = (platform: "android" | "ios") =>
  libraries
    .filter((each) => each.platforms[platform])
    .map(({ name }) => name)
    .sort();

test("every dependency with native code is linked, but ML Kit only on Android", () => {
  const native = Object.keys(dependencies).filter(
    (name) =>
      name !== "react-native" &&
      filesIn(`node_modules/${name}`, ".podspec").length > 0,
  );
  expect(native).toContain("react-native-screens");
  expect(linkedOn("android")).toEqual(native);
  expect(linkedOn("ios")).toEqual(
    native.filter((name) => !name.endsWith("barcode-scanner")),
  );
});

test("the native libraries that others need are dependencies themselves, or they would not be linked", () => {
  const needed = libraries.flatMap(({ root }) => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } = JSON.parse(
      read(root, "package.json"),
    );
    return Object.keys(peerDependencies).filter(
      (name) =>
        name.startsWith("react-native-") &&
        !peerDependenciesMeta[name]?.optional,
    );
  });
  expect(linkedOn("android")).toEqual(expect.arrayContaining(needed));
});

test("codegen makes the bindings that each library compiles against", () => {
  const output = mkdtempSync(join(tmpdir(), "codegen-"));
  try {
    reactNative("codegen", "--platform", "all", "--outputPath", output);
    const specs = libraries.flatMap(({ root }) => {
      const { codegenConfig } = JSON.parse(read(root, "package.json"));
      return codegenConfig?.name ?? [];
    });
    expect(specs).toContain("rngesturehandler_codegen");
    for (const folder of ["android", "build/generated/ios"]) {
      // A module gets a header of its name, and components get a folder.
      const made = readdirSync(join(output, folder), {
        recursive: true,
        encoding: "utf8",
      }).map((path) => basename(path, ".h"));
      expect(specs.filter((name) => !made.includes(name))).toEqual([]);
    }
  } finally {
    rmSync(output, { recursive: true });
  }
});

test("speech exports no pointer argument, which the New Architecture refuses on iOS", () => {
  const source = read(
    "node_modules/react-native-tts/ios/TextToSpeech/TextToSpeech.m",
  );
  expect(source).toContain("stop:(BOOL)");
  expect(source).not.toContain("(BOOL *)");
});

test("on iOS the tones mix with music and are not replayed by a change of headphones", () => {
  const source = read("node_modules/react-native-sound/ios/RNSound.mm");
  expect(source).toContain("OptionMixWithOthers");
  expect(source).not.toMatch(/OptionAllowBluetooth|addObserver/);
});
