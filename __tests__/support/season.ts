import type { Game } from "../../src/models/Game";
import { otherSide, type Side, sideToMove } from "../../src/models/Side";
import { finishedGame, Sitting } from "./games";

export const DAY = 86_400_000;

// White's 11th move is played with seven pieces left and takes one, so it is White's whole middlegame.
const TO_AN_ENDGAME =
  "e4 d5 exd5 Qxd5 Bd3 Qxa2 Bxh7 Qxb1 Bxg8 Qxc2 Bxf7+ Kxf7 Rxa7 Qxc1 Rxb7 Rxh2 Rxb8 Rxg2 Qxc1 Rxg1+ Rxg1 Rxb8 Qxc7 Rxb2 Qxc8 Rxd2 Qxf8+ Kxf8 Rxg7 Rxf2";

/** Days ago, the user's side, the opponent, the result and the moves. */
const GAMES: [number, Side, string, "1-0" | "½-½" | "0-1", string][] = [
  [500, "white", "Ana", "1-0", "e4 c5"],
  [400, "black", "Ana", "1-0", "e4 e6"],
  [200, "white", "Ben", "1-0", "e4 c5 c3"],
  [190, "black", "Ben", "½-½", "e4 e6"],
  [150, "white", "ANA", "½-½", "e4 c5"],
  [120, "black", "Ben", "1-0", "e4 e6"],
  [60, "white", "Ana", "1-0", "e4 c6"],
  [50, "black", "Cy", "0-1", "e4 c5"],
  [40, "white", "Ana", "0-1", "e4 c5"],
  [20, "white", "", "1-0", "e4 c5"],
  [10, "black", "Ana", "½-½", ""],
  [2, "white", "Cy", "1-0", TO_AN_ENDGAME],
];

/** In 3+2, White is left with 2:30 after the opening, 1:12 after move 11, then 1:04, 0:56, 0:48 and 0:40. */
function longThought(index: number) {
  if (index < 20) return 5000;
  return index === 20 ? 80_000 : 10_000;
}

/** Twelve games, few enough to work their statistics out on paper, and three that must not count. */
export function season(today: number): Game[] {
  const counted = GAMES.map(([days, side, opponent, result, line]) => {
    const mine = line === TO_AN_ENDGAME ? longThought : () => 2000;
    return finishedGame(line, {
      createdAt: today - days * DAY,
      mode: line ? "record" : "clockOnly",
      userColor: side,
      [`${side}Name`]: "Me",
      [`${otherSide(side)}Name`]: opponent,
      ending: {
        result,
        termination: result === "½-½" ? "agreement" : "resign",
      },
      thinkMs: (index) => (sideToMove(index) === side ? mine(index) : 7000),
    });
  });
  const recent = { createdAt: today - DAY, blackName: "Cy" };
  return [
    ...counted,
    finishedGame("e4 c5", { ...recent, userColor: "none" }),
    { ...finishedGame("e4 c5", recent), importedFrom: "club" },
    new Sitting(recent).play("e4 c5").send({ type: "abandon" }).game,
  ];
}
