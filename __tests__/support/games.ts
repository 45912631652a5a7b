import { randomUUID } from "node:crypto";

import { unsavedControl } from "../../src/core/clock/presets";
import { plainTiming } from "../../src/core/clock/timing";
import { boardEnding } from "../../src/core/scoresheet/endings";
import {
  fenAt,
  playLine,
  playSan,
  playUci,
  targetsOf,
} from "../../src/core/scoresheet/legalMoves";
import { newGame, type Pairing } from "../../src/core/scoresheet/newGame";
import {
  placementOf,
  squaresOf,
  turnOf,
} from "../../src/core/scoresheet/placement";
import { advance, type GameEvent } from "../../src/core/scoresheet/play";
import type { Ending, Game } from "../../src/models/Game";
import { type Side, sideToMove } from "../../src/models/Side";
import { MINUTE, SECOND, type Timing } from "../../src/models/TimeControl";

export const control = (
  minutes: number,
  seconds: number,
  more: Partial<Timing> = {},
) =>
  unsavedControl({
    ...plainTiming(minutes * MINUTE, seconds * SECOND),
    ...more,
  });

export interface SittingOptions extends Partial<Pairing> {
  createdAt?: number;
  blackStarts?: boolean;
}

/** A game on the real rules, with a time that the test moves. */
export class Sitting {
  game: Game;
  now = 1000;

  constructor({
    createdAt = Date.UTC(2027, 0, 6, 12),
    blackStarts = false,
    ...pairing
  }: SittingOptions = {}) {
    this.game = newGame(randomUUID(), createdAt, {
      mode: "record",
      whiteName: "",
      blackName: "",
      userColor: "white",
      timeControl: control(3, 2),
      ...pairing,
    });
    this.send({ type: "start", blackStarts });
  }

  send(event: GameEvent) {
    this.game = advance(this.game, event, this.now);
    return this;
  }

  wait(ms: number) {
    this.now += ms;
    return this;
  }

  /** With no side given, the one whose clock runs presses. */
  press(side: Side = sideToMove(this.game.presses.length)) {
    return this.send({ type: "press", side });
  }

  /** Moves in SAN, separated by spaces. */
  record(sans: string) {
    for (const san of sans.split(" ")) {
      const move = playSan(fenAt(this.game.moves), san);
      if (!move) throw new Error(`${san} is not legal`);
      this.send({ type: "record", uci: move.uci });
    }
    return this;
  }

  /** For each move: think, press, then record. */
  play(sans: string, thinkMs: (index: number) => number = () => SECOND) {
    for (const san of sans.split(" ").filter(Boolean)) {
      this.wait(thinkMs(this.game.presses.length)).press().record(san);
    }
    return this;
  }
}

export interface FinishedOptions extends SittingOptions {
  ending?: Ending;
  thinkMs?(index: number): number;
}

/** A line played out and ended; by Black's resignation, unless the board or `ending` says otherwise. */
export function finishedGame(
  sans: string,
  options: FinishedOptions = {},
): Game {
  const {
    ending = { result: "1-0", termination: "resign" },
    thinkMs,
    ...rest
  } = options;
  const { game } = new Sitting(rest)
    .play(sans, thinkMs)
    .send({ type: "declare", ending });
  return { ...game, endedAt: game.createdAt + 10 * MINUTE };
}

/** Numbers in [0, 1), the same for the same seed. */
export function seeded(seed: number): () => number {
  let state = (Math.abs(seed) * 7919 + 104_729) % 2_147_483_647 || 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Legal moves that never end the game, in SAN. Captures are rare, so a line can run to 600 plies. */
export function randomLine(
  plies: number,
  seed: number,
  opening?: string,
): string {
  const random = seeded(seed);
  const pick = <T>(items: T[]) => items[Math.floor(random() * items.length)];
  const moves = (opening && playLine(opening.split(" "), playSan)) || [];
  while (moves.length < plies) {
    const fen = fenAt(moves);
    const from = pick(squaresOf(fen, turnOf(fen)));
    const to = from && pick(targetsOf(fen, from));
    if (!to || (placementOf(fen).has(to) && random() > 0.2)) continue;
    const move = playUci(fen, `${from}${to}q`);
    if (move && !boardEnding([...moves, move])) moves.push(move);
    // A dead end: step back and try another way.
    else if (random() < 0.2) moves.pop();
  }
  return moves.map((move) => move.san).join(" ");
}
