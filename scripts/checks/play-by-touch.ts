// Plays one game of a PGN file by touch at 360x640, from Home to the exported file, and compares the two. Needs dist/web.
import { inBrowser } from "../../bench/support/browser";
import { parsePgn } from "../../src/core/pgn/parsePgn";
import { MINUTE, SECOND } from "../../src/models/TimeControl";
import { report } from "./report";
import { readSampleGames, thinkTimesOf } from "./sampleGames";

const sample = readSampleGames(process.argv[2] ?? "").find((game) => {
  const line = game.moves.map(({ san }) => san).join(" ");
  return thinkTimesOf(game) && /O-O.*=.*#$/.test(line);
});
if (!sample) {
  throw new Error(
    "No game in the file has usable clocks, castling, a promotion and a mate",
  );
}
const { moves, timeControl, name } = sample;
const times = thinkTimesOf(sample) ?? [];

void inBrowser(async (open) => {
  const phone = await open({ viewport: { width: 360, height: 640 } });
  await phone.open();
  await phone.startGame({
    control: "preset-custom",
    fill: {
      "custom-minutes": String(Math.floor(timeControl.baseMs / MINUTE)),
      "custom-seconds": String((timeControl.baseMs % MINUTE) / SECOND),
      "custom-increment": String(timeControl.incrementMs / SECOND),
    },
  });
  await phone.play(
    moves.map(({ san }) => san).join(" "),
    (index) => times[index] ?? 0,
  );
  const exported = parsePgn((await phone.download("end-export")).text);
  const copies =
    exported.ok && exported.value.result === sample.result
      ? exported.value.moves
      : [];

  console.log(`Played ${name} by touch.`);
  report(
    "plies",
    moves.length,
    moves.flatMap(({ san, clockAfterMs }, index) => {
      const copy = copies[index];
      return copy?.san === san && copy.clockAfterMs === clockAfterMs
        ? []
        : `Ply ${index + 1} differs`;
    }),
  );
});
