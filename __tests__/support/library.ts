import { randomUUID } from "node:crypto";

import { FINAL_RESULTS, type Game } from "../../src/models/Game";
import { control, finishedGame, randomLine, seeded } from "./games";

const DAY = 86_400_000;
const DISTINCT = 60;
const OPENINGS = [
  "e4 e5 Nf3",
  "e4 c5",
  "d4 d5 c4",
  "e4 e6",
  "d4 Nf6 c4 g6",
  "e4 c6",
  "c4 e5",
  "Nf3 d5",
];

/** `count` finished games of about 80 plies over the past three years, against 40 opponents. */
export function manyGames(count: number, until = Date.now()): Game[] {
  const random = seeded(count);
  const played = Array.from(
    { length: Math.min(count, DISTINCT) },
    (_, seed) => {
      const result = FINAL_RESULTS[seed % 3] ?? "1-0";
      return finishedGame(
        randomLine(50 + seed, seed, OPENINGS[seed % OPENINGS.length]),
        {
          timeControl: control(5, 3),
          userColor: seed % 5 < 3 ? "white" : "black",
          ending: {
            result,
            termination: result === "½-½" ? "agreement" : "resign",
          },
          thinkMs: () => Math.round(random() * 12_000),
        },
      );
    },
  );
  return Array.from({ length: count }, (_, index) => {
    const game = played[index % played.length] as Game;
    const createdAt = Math.round(until - DAY - random() * 1095 * DAY);
    const opponent = `Player ${1 + Math.floor(random() * 40)}`;
    const [whiteName, blackName] =
      game.userColor === "white" ? ["Me", opponent] : [opponent, "Me"];
    return {
      ...game,
      id: randomUUID(),
      createdAt,
      endedAt: createdAt + 600_000,
      whiteName,
      blackName,
    };
  });
}
