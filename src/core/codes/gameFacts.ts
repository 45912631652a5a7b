import * as v from "valibot";

import {
  FINAL_RESULTS,
  type Game,
  MAX_NAME,
  MODES,
  RESULTS,
  TERMINATIONS,
  USER_COLORS,
} from "../../models/Game";
import { SIDES } from "../../models/Side";
import { TimeControlSchema } from "../../models/TimeControl";

export const IdSchema = v.pipe(v.string(), v.uuid());
export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const DateSchema = v.pipe(CountSchema, v.maxValue(Date.UTC(9999, 0)));
/** Tidying a typed name can lengthen it, at most threefold. */
export const NameSchema = v.pipe(v.string(), v.maxLength(3 * MAX_NAME));

/** What a code and a backup both say about a game, besides its moves and times. */
export const FactsSchema = v.object({
  id: IdSchema,
  revision: CountSchema,
  status: v.picklist(["paused", "finished", "abandoned"]),
  createdAt: DateSchema,
  endedAt: v.nullable(DateSchema),
  mode: v.picklist(MODES),
  whiteName: NameSchema,
  blackName: NameSchema,
  userColor: v.picklist(USER_COLORS),
  timeControl: TimeControlSchema,
  result: v.picklist(RESULTS),
  termination: v.nullable(v.picklist(TERMINATIONS)),
  declaration: v.nullable(
    v.object({
      result: v.picklist(FINAL_RESULTS),
      termination: v.picklist(TERMINATIONS),
      loser: v.nullable(v.picklist(SIDES)),
      plies: CountSchema,
      claimed: v.boolean(),
    }),
  ),
  recordIncomplete: v.boolean(),
});
export type Facts = v.InferOutput<typeof FactsSchema>;

export function factsOf(game: Game): Facts {
  const status = game.status === "active" ? "paused" : game.status;
  const keys = Object.keys(FactsSchema.entries) as (keyof Facts)[];
  const facts = Object.fromEntries(keys.map((key) => [key, game[key]]));
  return { ...(facts as Facts), status };
}

/** Only a finished game has a result, and only one in progress has no cause for its end. */
export const endingFits = ({ status, result, termination }: Facts): boolean =>
  (status === "finished") === (result !== "ongoing") &&
  (status === "paused") === (termination === null) &&
  (status === "abandoned") === (termination === "abandoned");
