import {
  type Category,
  MINUTE,
  SECOND,
  type TimeControl,
  type Timing,
} from "../../models/TimeControl";
import { plainTiming } from "./timing";

const fischer = (minutes: number, seconds: number): Timing =>
  plainTiming(minutes * MINUTE, seconds * SECOND);

const fortyMoves = (minutes: number, thenMinutes: number): Timing => ({
  ...fischer(minutes, 30),
  stage2AfterMove: 40,
  stage2AddMs: thenMinutes * MINUTE,
});

const usDelay = (minutes: number): Timing => ({
  ...fischer(minutes, 5),
  bonusKind: "delay",
});

// Stored games and settings hold these ids, so each is made from the preset's own numbers, not its place in a list.
const presetId = (group: number, number: number) =>
  `c10c0000-0000-4000-800${group}-${String(number).padStart(12, "0")}`;

const casual = (category: Category, controls: [number, number][]) =>
  controls.map(([minutes, seconds]): TimeControl => ({
    id: presetId(0, minutes * 100 + seconds),
    name: `${minutes}+${seconds}`,
    category,
    ...fischer(minutes, seconds),
  }));

const OFFICIAL = {
  "fide-blitz": [1, fischer(3, 2)],
  "fide-rapid": [2, fischer(15, 10)],
  "fide-standard": [3, fortyMoves(90, 30)],
  "fsi-feda": [4, fischer(90, 30)],
  fsi: [5, fortyMoves(90, 15)],
  ffe: [6, fortyMoves(100, 40)],
  "us-chess-25": [7, usDelay(25)],
  "us-chess-60": [8, usDelay(60)],
} satisfies Record<string, [number, Timing]>;
export type OfficialName = keyof typeof OFFICIAL;

export const isOfficialName = (name: string): name is OfficialName =>
  Object.keys(OFFICIAL).includes(name);

// prettier-ignore
export const PRESETS: readonly TimeControl[] = [
  ...casual("bullet", [[1, 0], [1, 1], [2, 1]]),
  ...casual("blitz", [[3, 0], [3, 2], [5, 0], [5, 3], [5, 5]]),
  ...casual("rapid", [[10, 0], [10, 5], [15, 10], [20, 0], [25, 10], [30, 0]]),
  ...casual("classical", [[45, 15], [60, 0], [60, 30], [90, 0], [120, 0]]),
  ...Object.entries(OFFICIAL).map(([name, [number, timing]]): TimeControl => (
    { id: presetId(1, number), name, category: "official", ...timing }
  )),
];

export const DEFAULT_PRESET_ID = presetId(0, 503);

/** The id of every custom control that was played without being saved. */
export const UNSAVED_CONTROL_ID = presetId(2, 0);

export const unsavedControl = (timing: Timing): TimeControl => ({
  ...timing,
  id: UNSAVED_CONTROL_ID,
  name: "",
  category: "custom",
});
