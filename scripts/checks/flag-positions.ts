// Judges each row of a table with the columns id, fen, flagged and expected.
import { readFileSync } from "node:fs";

import { PGN_RESULTS } from "../../src/core/pgn/makePgn";
import { flagResult } from "../../src/core/scoresheet/endings";
import type { Side } from "../../src/models/Side";
import { report } from "./report";

const rows = readFileSync(process.argv[2] ?? "", "utf8")
  .trim()
  .split(/\r?\n/)
  .slice(1);

report(
  "flags",
  rows.length,
  rows.flatMap((row) => {
    const [id, fen = "", flagged, expected] = row.split("\t");
    const result = PGN_RESULTS[flagResult(fen, flagged as Side)];
    return result === expected ? [] : `Row ${id}: ${result}, not ${expected}`;
  }),
);
