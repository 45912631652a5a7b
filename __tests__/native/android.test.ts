import { existsSync } from "node:fs";
import { join } from "node:path";

import { DOMParser, type Element } from "@xmldom/xmldom";

import app from "../../app.json";
import { version } from "../../package.json";
import { carbonDark, paperLight } from "../../src/ui/theme";
import { APP_NAMES, autolinking, filesIn, read, ROOT } from "./project";

const MAIN = "android/app/src/main";
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const gradle = read("android/app/build.gradle");

const tags = (file: string, tag: string) => [
  ...new DOMParser()
    .parseFromString(read(file), "text/xml")
    .getElementsByTagName(tag),
];
const nameOf = (tag: Element) => tag.getAttribute("android:name");
const removed = (tag: Element) => tag.getAttribute("tools:node") === "remove";

const resource = (folder: string, name: string) =>
  filesIn(`${MAIN}/res/${folder}`, ".xml")
    .flatMap((file) => tags(`${MAIN}/res/${folder}/${file}`, "*"))
    .find((tag) => tag.getAttribute("name") === name)?.textContent;

const { project, libraries } = autolinking();
const sources = libraries.flatMap(
  ({ platforms }) => platforms.android?.sourceDir ?? [],
);

test("with the libraries' manifests merged in, the app asks only for what it uses", () => {
  const asked = [MANIFEST]
    .concat(sources.map((dir) => join(dir, "src/main/AndroidManifest.xml")))
    .filter((file) => file === MANIFEST || existsSync(file))
    .flatMap((file) => tags(file, "uses-permission"));
  const struck = asked.filter(removed).map(nameOf);
  const kept = asked.map(nameOf).filter((name) => !struck.includes(name));
  expect([...new Set(kept)].sort()).toEqual(
    ["ACCESS_NETWORK_STATE", "CAMERA", "INTERNET", "VIBRATE"].map(
      (name) => `android.permission.${name}`,
    ),
  );
});

test("a device without a camera can install the app", () => {
  const optional = tags(MANIFEST, "uses-feature")
    .filter((tag) => tag.getAttribute("android:required") === "false")
    .map(nameOf);
  expect(optional).toEqual([
    "android.hardware.camera",
    "android.hardware.camera.autofocus",
  ]);
});

test("the app can see speech engines and browsers", () => {
  const queried = tags(MANIFEST, "queries")
    .flatMap((tag) => [...tag.getElementsByTagName("action")])
    .map(nameOf);
  expect(queried).toEqual([
    "android.intent.action.TTS_SERVICE",
    "android.intent.action.VIEW",
  ]);
});

test("ML Kit's usage reports have no transport", () => {
  expect(tags(MANIFEST, "service").filter(removed).map(nameOf)).toEqual([
    expect.stringMatching(/datatransport.*TransportBackendDiscovery$/),
  ]);
});

test("plain HTTP is left to the build type, which allows it only for debugging", () => {
  const [application] = tags(MANIFEST, "application");
  expect(application?.getAttribute("android:usesCleartextTraffic")).toBe(
    "${usesCleartextTraffic}",
  );
  expect(gradle).not.toContain("usesCleartextTraffic");
});

test.each(["data_extraction_rules", "full_backup_content"])(
  "the system's backup takes only the databases: %s",
  (rules) => {
    expect(read(MANIFEST)).toContain(`"@xml/${rules}"`);
    const domains = tags(`${MAIN}/res/xml/${rules}.xml`, "include").map((tag) =>
      tag.getAttribute("domain"),
    );
    expect(domains).toEqual(["database", "database"]);
  },
);

test("every resource that the manifest, the theme and the icon name exists", () => {
  const folders = filesIn(`${MAIN}/res`, "");
  const named = [
    MANIFEST,
    `${MAIN}/res/values/styles.xml`,
    `${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`,
  ].flatMap((file) => [...read(file).matchAll(/@(\w+)\/(\w+)/g)]);
  const missing = named.filter(
    ([, type = "", name = ""]) =>
      !resource("values", name) &&
      !folders.some(
        (folder) =>
          folder.startsWith(type) &&
          existsSync(join(ROOT, MAIN, "res", folder, `${name}.xml`)),
      ),
  );
  expect(named.length).toBeGreaterThan(10);
  expect(missing.map(([reference]) => reference)).toEqual([]);
});

test.each(APP_NAMES)("the launcher's name in %s is %s", (language, name) => {
  const folder = language === "en" ? "values" : `values-${language}`;
  expect(resource(folder, "app_name")).toBe(name);
});

test.each([
  ["values", paperLight],
  ["values-night", carbonDark],
])("the launch screen in %s has the theme's colours", (folder, theme) => {
  expect(resource(folder, "ground")).toBe(theme.colors.background);
  expect(resource(folder, "carbon")).toBe(theme.colors.primary);
  expect(resource(folder, "light_ground")).toBe(String(!theme.dark));
});

test("the sounds have names that res/raw accepts", () => {
  const sounds = filesIn("assets/sounds", "");
  expect(sounds).not.toHaveLength(0);
  for (const sound of sounds) expect(sound).toMatch(/^[a-z][a-z\d_]*\.wav$/);
});

test("the activity starts the registered component and survives being restored", () => {
  expect(project.android).toMatchObject({
    applicationId: "app.chessclockscoresheet",
    packageName: "app.chessclockscoresheet",
    mainActivity: ".MainActivity",
  });
  const activity = read(MAIN, "java/app/chessclockscoresheet/MainActivity.kt");
  expect(activity).toContain(`"${app.name}"`);
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test("a release has the package's version and never the debug key", () => {
  expect(gradle).toContain(`versionName "${version}"`);
  expect(gradle.match(/(?<=signingConfig signingConfigs\.)\w+/g)).toEqual([
    "debug",
    "release",
  ]);
});

test("no library uses what Gradle 9 and its Android plugin have dropped", () => {
  const broken = sources.filter((dir) =>
    filesIn(dir, ".gradle").some((file) =>
      /jcenter\(\)|proguard-android\.txt/.test(read(dir, file)),
    ),
  );
  expect(broken).toEqual([]);
});
