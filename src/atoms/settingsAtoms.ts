import { atom } from "jotai";

import { deviceLanguage } from "../core/i18n/translator";
import { SettingsSchema } from "../models/Settings";
import { storedAtom } from "./storedAtom";

export const preferencesAtom = storedAtom("settings", SettingsSchema);

export const uiLanguageAtom = atom(
  (get) => get(preferencesAtom).uiLanguage ?? deviceLanguage(),
);

export const notationLanguageAtom = atom(
  (get) => get(preferencesAtom).notationLanguage ?? get(uiLanguageAtom),
);
