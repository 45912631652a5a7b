import * as v from "valibot";

import { PlayerNameSchema } from "./Game";

export const LANGUAGES = ["en", "fr", "it", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

const language = v.fallback(v.nullable(v.picklist(LANGUAGES)), null);
const toggle = (initial: boolean) => v.fallback(v.boolean(), initial);

/** Each field falls back by itself, so one unreadable value costs no other. */
export const SettingsSchema = v.object({
  /** Null follows the device. */
  uiLanguage: language,
  /** Null follows the interface. */
  notationLanguage: language,
  voiceOn: toggle(true),
  lastBackupAt: v.fallback(v.nullable(v.number()), null),
  myName: v.fallback(PlayerNameSchema, ""),
  vibration: toggle(true),
  clickSound: toggle(false),
  warningSound: toggle(false),
  quickEntry: toggle(false),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;
