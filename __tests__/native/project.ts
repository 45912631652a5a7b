import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join, resolve } from "node:path";

import en from "../../src/core/i18n/locales/en.json";
import es from "../../src/core/i18n/locales/es.json";
import fr from "../../src/core/i18n/locales/fr.json";
import it from "../../src/core/i18n/locales/it.json";

export const ROOT = join(__dirname, "../..");

export const read = (...path: string[]) =>
  readFileSync(resolve(ROOT, ...path), "utf8");

export const filesIn = (folder: string, ending: string) =>
  readdirSync(resolve(ROOT, folder)).filter((name) => name.endsWith(ending));

export const APP_NAMES = Object.entries({ en, fr, it, es }).map(
  ([language, strings]) => [language, strings.title.Home] as const,
);

export const reactNative = (...args: string[]) =>
  execFileSync(join(ROOT, "node_modules/.bin/react-native"), args, {
    cwd: ROOT,
    encoding: "utf8",
    stdio: "pipe",
  });

export interface Library {
  name: string;
  root: string;
  platforms: {
    android: { sourceDir: string; libraryName?: string } | null;
    ios: { podspecPath: string } | null;
  };
}

/** What Gradle and CocoaPods are told to link. */
export function autolinking() {
  const { project, dependencies } = JSON.parse(reactNative("config"));
  return { project, libraries: Object.values<Library>(dependencies) };
}
