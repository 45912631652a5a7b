import type { Declaration } from "../../models/Game";
import type { TimeControl } from "../../models/TimeControl";
import { flag, oneOf, optional, record, text, uuid, whole } from "./fields";
import type { Facts } from "./gameFacts";

// Version 1 of the game code. Other phones read this, so no key or choice here may move; the
// lists are spelled out so that reordering the model's own cannot change it.

const date = whole(41);
const period = whole(18);
const moveCount = whole(6);
const termination = oneOf([
  "mate",
  "stalemate",
  "flag",
  "resign",
  "agreement",
  "repetition",
  "fiftyMove",
  "insufficient",
  "abandoned",
]);

export const HEADER = record<Facts>({
  id: uuid,
  revision: whole(0),
  status: oneOf(["paused", "finished", "abandoned"]),
  createdAt: date,
  endedAt: optional(date),
  mode: oneOf(["record", "clockOnly"]),
  whiteName: text,
  blackName: text,
  userColor: oneOf(["white", "black", "none"]),
  timeControl: record<TimeControl>({
    id: uuid,
    name: text,
    category: oneOf([
      "bullet",
      "blitz",
      "rapid",
      "classical",
      "official",
      "custom",
    ]),
    baseMs: period,
    blackBaseMs: optional(period),
    incrementMs: whole(12),
    bonusKind: oneOf(["increment", "delay", "bronstein"]),
    stage2AfterMove: optional(moveCount),
    stage2AddMs: optional(period),
    stage3AfterMove: optional(moveCount),
    stage3AddMs: optional(period),
  }),
  result: oneOf(["1-0", "½-½", "0-1", "ongoing"]),
  termination: optional(termination),
  declaration: optional(
    record<Declaration>({
      result: oneOf(["1-0", "½-½", "0-1"]),
      termination,
      loser: oneOf(["white", "black", null]),
      plies: moveCount,
      claimed: flag,
    }),
  ),
  recordIncomplete: flag,
});
