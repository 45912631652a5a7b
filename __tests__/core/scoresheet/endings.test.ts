import { remainingMs, runningSide } from "../../../src/core/clock/clock";
import {
  boardEnding,
  claimOf,
  flagResult,
} from "../../../src/core/scoresheet/endings";
import { playLine, playSan } from "../../../src/core/scoresheet/legalMoves";
import { openClaim } from "../../../src/core/scoresheet/play";
import { control, Sitting } from "../../support/games";
import {
  BARE_BLACK_KING,
  FOOLS_MATE,
  SHUFFLE,
  STALEMATE,
} from "../../support/lines";

const ending = ({ game }) => `${game.result} ${game.termination}`;
const bullet = (options = {}) =>
  new Sitting({ timeControl: control(1, 0), ...options });
const flag = (sitting) => sitting.wait(60_000).send({ type: "tick" });
const repeat = (times) => Array(times).fill(SHUFFLE).join(" ");

describe("on the board", () => {
  test.each([
    [FOOLS_MATE, "0-1 mate"],
    [STALEMATE, "½-½ stalemate"],
    [`${BARE_BLACK_KING} Re7 Kf8 Kd2 Kxe7`, "½-½ insufficient"],
    [repeat(4), "½-½ repetition"],
  ])("%s ends %s, and no clock runs on", (line, expected) => {
    const sitting = bullet().play(line);
    expect([ending(sitting), runningSide(sitting.game)]).toEqual([
      expected,
      null,
    ]);
    expect(ending(flag(sitting))).toBe(expected);
  });

  test("a mate with no press is timed at its entry, without an increment", () => {
    const { game } = new Sitting().play("f3 e5 g4").wait(4000).record("Qh4#");
    expect(game.moves[3]).toMatchObject({
      clockAfterMs: 177_000,
      thinkMs: 4000,
    });
  });

  test("a mate pressed before the flag outranks it; one neither pressed nor recorded does not", () => {
    expect(
      ending(bullet().play("f3 e5 g4").press().wait(60_000).record("Qh4#")),
    ).toBe("0-1 mate");
    expect(ending(bullet().play("f3 e5 g4").wait(60_000).record("Qh4#"))).toBe(
      "1-0 flag",
    );
  });

  const quiet = (plies, san) =>
    playLine([san], playSan, `6k1/5ppp/8/8/8/8/8/R3K3 w - - ${plies} 90`);
  test.each([
    [98, "Ra2", null, null],
    [99, "Ra2", "fiftyMove", null],
    [149, "Ra2", "fiftyMove", "fiftyMove"],
    [149, "Ra8#", "fiftyMove", "mate"],
  ])(
    "after %i quiet plies, %s allows the claim %s and ends by %s",
    (plies, san, claim, end) => {
      const moves = quiet(plies, san);
      expect([claimOf(moves), boardEnding(moves)?.termination ?? null]).toEqual(
        [claim, end],
      );
    },
  );
});

describe("a flag", () => {
  test.each([
    ["a bare king", "4k3/8/8/8/8/8/4P3/4K3", "½-½"],
    ["a knight against a pawn", "4k1n1/8/8/8/8/8/4P3/4K3", "0-1"],
    ["a knight against queens", "4k1n1/8/8/8/8/8/8/2QQK3", "½-½"],
    ["a knight against a rook", "4k1n1/8/8/8/8/8/8/R3K3", "0-1"],
    ["two knights against a king", "1n2k1n1/8/8/8/8/8/8/4K3", "0-1"],
    ["a bishop against a rook", "4kb2/8/8/8/8/8/8/R3K3", "½-½"],
    ["a bishop against a knight", "4kb2/8/8/8/8/8/8/1N2K3", "0-1"],
    ["a bishop against one of its colour", "4kb2/8/8/8/8/8/8/R1B1K3", "½-½"],
    [
      "a bishop against one of the other colour",
      "4kb2/8/8/8/8/8/8/4KB2",
      "0-1",
    ],
    ["a pawn", "4k3/p7/8/8/8/8/8/3QK3", "0-1"],
  ])("of White, when Black has %s", (_, placement, result) => {
    expect(flagResult(`${placement} w - - 0 1`, "white")).toBe(result);
  });

  test("stops the clock at zero, however late it is seen", () => {
    const sitting = bullet().wait(75_000).send({ type: "tick" });
    expect([ending(sitting), remainingMs(sitting.game, "white", 0)]).toEqual([
      "0-1 flag",
      0,
    ]);
  });

  test("is never judged from a stale position", () => {
    const sitting = flag(bullet().play(BARE_BLACK_KING).press().press());
    expect([ending(sitting), sitting.game.recordIncomplete]).toEqual([
      "0-1 flag",
      true,
    ]);
  });
});

describe("claims", () => {
  test("threefold repetition is offered, never automatic", () => {
    const sitting = bullet().play(repeat(2));
    expect([sitting.game.status, openClaim(sitting.game)]).toEqual([
      "active",
      "repetition",
    ]);
    expect(ending(sitting.send({ type: "claimDraw" }))).toBe("½-½ repetition");
  });

  test("nothing is claimed while the record is behind", () => {
    expect(
      bullet().play(repeat(2)).press().send({ type: "claimDraw" }).game.status,
    ).toBe("active");
  });

  test("the same placement three times, once with castling rights, is no claim yet", () => {
    const sitting = bullet().play("e4 e5 Ke2 Ke7 Ke1 Ke8 Ke2 Ke7 Ke1 Ke8");
    expect(openClaim(sitting.game)).toBeNull();
    expect(openClaim(sitting.play("Ke2 Ke7").game)).toBe("repetition");
  });

  test("nor is it when an en passant capture was possible the first time", () => {
    const back = "Nf3 Nf6 Ng1 Ng8";
    const sitting = bullet().play(`e4 a6 e5 d5 ${back} ${back}`);
    expect(openClaim(sitting.game)).toBeNull();
  });
});

describe("by the players", () => {
  test("resigning loses, but draws when the opponent could not mate", () => {
    const resign = { type: "resign", side: "white" };
    expect(ending(bullet().play("e4").send(resign))).toBe("0-1 resign");
    expect(ending(bullet().play(BARE_BLACK_KING).send(resign))).toBe(
      "½-½ resign",
    );
  });

  test("an offer stops no clock, outlasts the offerer's press and lapses at the recipient's", () => {
    const sitting = bullet().send({ type: "offerDraw", side: "white" }).press();
    expect([sitting.game.drawOfferBy, runningSide(sitting.game)]).toEqual([
      "white",
      "black",
    ]);
    expect(
      sitting.press().send({ type: "acceptDraw", side: "black" }).game.status,
    ).toBe("active");
  });

  test("only the recipient accepts, or offers in return", () => {
    const offered = () => bullet().send({ type: "offerDraw", side: "white" });
    expect(
      offered().send({ type: "acceptDraw", side: "white" }).game.status,
    ).toBe("active");
    expect(ending(offered().send({ type: "acceptDraw", side: "black" }))).toBe(
      "½-½ agreement",
    );
    expect(ending(offered().send({ type: "offerDraw", side: "black" }))).toBe(
      "½-½ agreement",
    );
  });

  test("an abandoned game has no result and never flags", () => {
    expect(ending(flag(bullet().send({ type: "abandon" })))).toBe(
      "ongoing abandoned",
    );
  });
});
