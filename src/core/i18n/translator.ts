// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { findBestLanguageTag } from "react-native-localize";

import { type Language, LANGUAGES } from "../../models/Settings";
import { resources } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: (typeof resources)["en"];
  }
}

export const deviceLanguage = (): Language =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? "en";

export const translator = createInstance();

void translator.use(initReactI18next).init({
  resources,
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React renders text as text, so names need no HTML escaping.
  interpolation: { escapeValue: false },
});
