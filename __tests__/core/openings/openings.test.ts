import openings from "../../../assets/openings/catalogue.json";
import { withOpening } from "../../../src/core/openings/withOpening";
import { playLine } from "../../../src/core/scoresheet/legalMoves";
import { finishedGame } from "../../support/games";

const lines = openings.flatMap((opening) => opening.movesUci);

describe("the opening of a game", () => {
  test.each([
    ["e4 c5", "B20", "Sicilian Defense"],
    ["e4 c5 Qe2 Qa5 Qe3 h5", "B20", "Sicilian Defense"],
    [
      "e4 c5 Nf3 d6 d4 cxd4 Nxd4 Nf6 Nc3 a6",
      "B90",
      "Sicilian Defense: Najdorf Variation",
    ],
    ["d4 Nf6 c4 e6 Nc3 Bb4", "E20", "Nimzo-Indian Defense"],
    ["c4 e6 d4 Nf6 Nc3 Bb4", "E20", "Nimzo-Indian Defense"],
    ["e4 e5 Nf3 Nc6 Bb5 a6 Ba4 Nf6 O-O Be7", "C84", "Ruy Lopez: Closed"],
  ])("%s is %s %s", async (sans, ecoCode, openingName) => {
    expect(await withOpening(finishedGame(sans))).toMatchObject({
      ecoCode,
      openingName,
    });
  });

  test("goes when the moves go", async () => {
    const named = await withOpening(finishedGame("e4 c5"));
    expect(await withOpening({ ...named, moves: [] })).toMatchObject({
      ecoCode: null,
      openingName: null,
    });
  });
});

describe("the catalogue", () => {
  test("holds over 3,800 lines, each once, under all 500 codes", () => {
    expect(lines.length).toBeGreaterThan(3800);
    expect(new Set(lines).size).toBe(lines.length);
    expect(new Set(openings.map(({ eco }) => eco)).size).toBe(500);
  });

  test("names every first move", () => {
    expect(lines.filter((line) => !line.includes(" "))).toHaveLength(20);
  });

  test("spells its moves as the scoresheet does", () => {
    for (const line of lines.filter((_, index) => index % 100 === 0)) {
      const moves = playLine(line.split(" "));
      expect(moves?.map(({ uci }) => uci).join(" ")).toBe(line);
    }
  });
});
