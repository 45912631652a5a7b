import { v4 as uuid } from "uuid";

import { type Game, isInProgress, nameOf } from "../../models/Game";
import { nameKey } from "../../models/Opponent";
import { otherSide, SIDES } from "../../models/Side";
import { timeByPhase } from "../analysis/phases";
import { withOpening } from "../openings/withOpening";
import type { Statement } from "../storage/Database";
import { countWrite, gameWrites, phaseWrites } from "../storage/gameWrites";
import { opponentWrite } from "../storage/opponents";

/**
 * Everything that saving a game means, whether it was played, scanned or restored: its rows and,
 * once it is over, its opening, its opponent, its time by phase and its place in the quota.
 */
export async function filingOf(
  game: Game,
  stored?: Game,
): Promise<Statement[]> {
  if (isInProgress(game)) return gameWrites(game, null, stored);
  const named = await withOpening(game);
  if (game.importedFrom === "club") return gameWrites(named, null, stored);

  const mine = game.userColor === "none" ? null : game.userColor;
  const opponentKey = mine && nameKey(nameOf(game, otherSide(mine)));
  const others = SIDES.filter((side) => side !== mine)
    .map((side) => nameOf(game, side))
    .filter(Boolean);
  return [
    ...others.map((name) =>
      opponentWrite({ id: uuid(), name, createdAt: game.createdAt }),
    ),
    ...gameWrites(named, opponentKey, stored),
    ...phaseWrites(game.id, mine ? timeByPhase(game, mine) : []),
    ...(game.status === "finished" ? [countWrite(game.id)] : []),
  ];
}
