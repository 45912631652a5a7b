import type { Member, SharedGame } from "../../models/Club";
import { parsePgn } from "../pgn/parsePgn";
import { clubGameOf } from "../pgn/sharedPgn";
import type { Library } from "./library";

// Every game of the user's own has a UUID, so no such id can be one of theirs.
const idPrefix = (clubId: string, userId: string) =>
  `club:${clubId}:${userId}:`;

/** Files a shared game for Review, and gives its id. A copy that is there already keeps its analysis. */
export async function fileClubCopy(library: Library, shared: SharedGame) {
  const sharedAt = Date.parse(shared.sharedAt);
  const id = `${idPrefix(shared.clubId, shared.userId)}${shared.id}:${sharedAt}`;
  if (await library.load(id)) return id;
  const pgn = parsePgn(shared.pgn);
  if (!pgn.ok) throw new Error(`The shared game is ${pgn.problem.type}`);
  await library.save(clubGameOf(pgn.value, id, sharedAt));
  return id;
}

/** Removes every copy but those of the games of `club`'s present members. */
export function dropClubCopies(
  library: Library,
  club?: { id: string; members: readonly Pick<Member, "userId">[] },
) {
  const kept = club?.members.map(({ userId }) => idPrefix(club.id, userId));
  return library.write([
    [
      `DELETE FROM games WHERE importedFrom = 'club'
       AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(games.id, value) = 1)`,
      [JSON.stringify(kept ?? [])],
    ],
  ]);
}
