// Compares the catalogue's code for each game of a PGN file with the game's own ECO tag.
import { openingOf } from "../../src/core/openings/catalogue";
import { readSampleGames } from "./sampleGames";

const REQUIRED_PERCENT = 90;

const tagged = readSampleGames(process.argv[2] ?? "").filter(({ tags }) =>
  tags.has("ECO"),
);
const agreeing = tagged.filter(
  ({ moves, tags }) => openingOf(moves)?.eco === tags.get("ECO"),
);
const percent = (100 * agreeing.length) / Math.max(1, tagged.length);
console.log(
  `openings: the code agrees with the tag in ${agreeing.length} of ${tagged.length} games (${percent.toFixed(1)}%, ${REQUIRED_PERCENT}% required)`,
);
if (percent < REQUIRED_PERCENT) process.exitCode = 1;
