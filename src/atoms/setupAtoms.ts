import * as v from "valibot";

import { DEFAULT_PRESET_ID } from "../core/clock/presets";
import { MODES, PlayerNameSchema, USER_COLORS } from "../models/Game";
import { TimeControlSchema } from "../models/TimeControl";
import { storedAtom } from "./storedAtom";

const LastSetupSchema = v.object({
  mode: v.fallback(v.picklist(MODES), "record"),
  whiteName: v.fallback(PlayerNameSchema, ""),
  blackName: v.fallback(PlayerNameSchema, ""),
  userColor: v.fallback(v.picklist(USER_COLORS), "white"),
  controlId: v.fallback(v.string(), DEFAULT_PRESET_ID),
  /** The last custom control that was played without being saved. */
  custom: v.fallback(v.nullable(TimeControlSchema), null),
  blackStarts: v.fallback(v.boolean(), false),
});
export type LastSetup = v.InferOutput<typeof LastSetupSchema>;

export const lastSetupAtom = storedAtom("lastSetup", LastSetupSchema);
