import { existsSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";

import { parse, type PlistObject } from "plist";
import xcode from "xcode";

import app from "../../app.json";
import { version } from "../../package.json";
import { carbonDark, FONT, paperLight } from "../../src/ui/theme";
import { APP_NAMES, filesIn, read, ROOT } from "./project";

const APP = `ios/${app.name}`;
const info = parse(read(APP, "Info.plist")) as PlistObject;

const { objects } = xcode
  .project(join(ROOT, `${APP}.xcodeproj/project.pbxproj`))
  .parseSync().hash.project;

const all = (kind: string): any[] =>
  Object.values(objects[kind]).filter((entry) => typeof entry === "object");

/** The files behind a reference, from the repository's root. A localized file has one a language. */
function pathsOf(id: string): string[] {
  const variants: { value: string }[] = objects.PBXVariantGroup[id]?.children;
  return variants
    ? variants.flatMap(({ value }) => pathsOf(value))
    : [join("ios", objects.PBXFileReference[id].path.replaceAll('"', ""))];
}

const bundled: string[] = all("PBXResourcesBuildPhase")[0].files.flatMap(
  ({ value }: { value: string }) =>
    pathsOf(objects.PBXBuildFile[value].fileRef),
);

const setting = (name: string) => [
  ...new Set(
    all("XCBuildConfiguration").flatMap(
      ({ buildSettings }) => buildSettings[name] ?? [],
    ),
  ),
];

const localized = (language: string) =>
  Object.fromEntries(
    [
      ...read(APP, `${language}.lproj/InfoPlist.strings`).matchAll(
        /^"(\w+)" = "([^"]+)";$/gm,
      ),
    ].map(([, key, text]) => [key, text]),
  );

test("the app bundles its fonts, sounds, languages and privacy manifest, and each exists", () => {
  const shared = (folder: string, ending: string) =>
    filesIn(folder, ending).map((name) => `${folder}/${name}`);
  expect([...bundled].sort()).toEqual(
    [
      ...shared("assets/fonts", ".ttf"),
      ...shared("assets/sounds", ".wav"),
      ...APP_NAMES.map(([code]) => `${APP}/${code}.lproj/InfoPlist.strings`),
      `${APP}/Images.xcassets`,
      `${APP}/PrivacyInfo.xcprivacy`,
    ].sort(),
  );
  expect(bundled.filter((path) => !existsSync(join(ROOT, path)))).toEqual([]);
});

test("the theme's fonts and the icon font are registered", () => {
  const text = Object.values(FONT).map((family) => `${family}.ttf`);
  // The icon font's own pod copies it into the bundle.
  const icons = filesIn(
    "node_modules/@react-native-vector-icons/material-design-icons/fonts",
    ".ttf",
  );
  expect(info.UIAppFonts).toEqual([...icons, ...text]);
  expect(bundled.map((path) => basename(path))).toEqual(
    expect.arrayContaining(text),
  );
});

test("the camera is the only permission", () => {
  expect(
    Object.keys(info).filter((key) => key.endsWith("UsageDescription")),
  ).toEqual(["NSCameraUsageDescription"]);
  expect(info).toMatchObject(localized("en"));
});

test("the name and the camera's reason are in every language", () => {
  const languages = APP_NAMES.map(([language]) => language);
  expect(info.CFBundleLocalizations).toEqual(languages);
  expect(all("PBXProject")[0].knownRegions).toEqual([...languages, "Base"]);
  const texts = languages.map(localized);
  expect(texts).toEqual(
    APP_NAMES.map(([, name]) => ({
      CFBundleDisplayName: name,
      NSCameraUsageDescription: expect.stringContaining("QR"),
    })),
  );
  const reasons = texts.map((text) => text.NSCameraUsageDescription);
  expect(new Set(reasons).size).toBe(languages.length);
});

test("an iPhone stays upright, an iPad turns, and screens control the status bar", () => {
  expect(setting("TARGETED_DEVICE_FAMILY")).toEqual(['"1,2"']);
  expect(info.UISupportedInterfaceOrientations).toEqual([
    "UIInterfaceOrientationPortrait",
  ]);
  expect(info["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

test("the project and the pods agree on versions and names", () => {
  expect(setting("IPHONEOS_DEPLOYMENT_TARGET").map(String)).toEqual(["16.4"]);
  expect(read("ios/Podfile")).toContain("platform :ios, '16.4'");
  expect(setting("MARKETING_VERSION")).toEqual([version]);
  expect(read(APP, "SceneDelegate.swift")).toContain(
    `withModuleName: "${app.name}"`,
  );
});

test("plain HTTP reaches only the local network, and a release closes that too", () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  const scripts = all("PBXNativeTarget")[0].buildPhases.map(
    ({ value }: { value: string }) =>
      objects.PBXShellScriptBuildPhase[value]?.shellScript,
  );
  expect(scripts).toContainEqual(
    expect.stringMatching(/!= Debug.*NSAllowsLocalNetworking -bool NO/),
  );
});

test("the launch screen has the theme's ground in light and dark", () => {
  const { UIColorName } = info.UILaunchScreen as PlistObject;
  const { colors } = JSON.parse(
    read(APP, `Images.xcassets/${UIColorName}.colorset/Contents.json`),
  );
  const grounds = colors.map(({ color }: any) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll("0x", "");
  });
  expect(grounds).toEqual(
    [paperLight, carbonDark].map((theme) => theme.colors.background),
  );
});

test("the icon is 1024 pixels square and opaque, as the App Store requires", () => {
  const set = `${APP}/Images.xcassets/AppIcon.appiconset`;
  const [{ filename }] = JSON.parse(read(set, "Contents.json")).images;
  const png = readFileSync(join(ROOT, set, filename));
  const RGB = 2;
  const header = [png.readUInt32BE(16), png.readUInt32BE(20), png[25]];
  expect(header).toEqual([1024, 1024, RGB]);
});

test("the privacy manifest gives a reason for each API, names what a club keeps and tracks nobody", () => {
  const privacy = parse(read(APP, "PrivacyInfo.xcprivacy"));
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: ["UserID", "Name", "GameplayContent"].map(
      (kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    ),
    NSPrivacyAccessedAPITypes: [
      "FileTimestamp",
      "UserDefaults",
      "SystemBootTime",
      "DiskSpace",
    ].map((api) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([
        expect.stringMatching(/^\w{4}\.1$/),
      ]),
    })),
  });
});
