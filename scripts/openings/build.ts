// Usage: tsx scripts/openings/build.ts SCID.eco
// Joins Lichess's opening names to Scid's move orders, and writes assets/openings/catalogue.json.
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { Chess } from "chess.js";

import type { Opening } from "../../src/core/openings/Opening";
import { START_FEN } from "../../src/core/scoresheet/placement";
import { positionOf, readNamedPositions, readScidLines } from "./sources";

const OUTPUT = join(__dirname, "../../assets/openings/catalogue.json");
/** Past these, the move orders that reach one position multiply and are seldom played. */
const MAX_TRANSPOSED_PLIES = { named: 14, other: 6 };

const source = process.argv[2];
if (!source) {
  console.error("Give the path of scid.eco, from Debian's scid-data package.");
  process.exit(2);
}

const named = readNamedPositions();
const scidLines = readScidLines(source);

/** Every known move order, in UCI, with the position that it reaches. */
const known = new Map([["", positionOf(START_FEN)]]);
for (const { moves } of scidLines) {
  let line = "";
  for (const { uci, position } of moves) {
    line = `${line} ${uci}`.trim();
    known.set(line, position);
  }
}

const reached = new Set(known.values());
const isTheory = (position: string) =>
  named.has(position) || reached.has(position);

const theoryNext = new Map<string, { uci: string; position: string }[]>();
function theoryMovesFrom(position: string) {
  const moves =
    theoryNext.get(position) ??
    new Chess(`${position} 0 1`)
      .moves({ verbose: true })
      .map(({ lan, after }) => ({ uci: lan, position: positionOf(after) }))
      .filter((move) => isTheory(move.position));
  theoryNext.set(position, moves);
  return moves;
}

// Adds transpositions, a move at a time. The loop also visits the lines that it adds.
for (const [line, from] of known) {
  for (const { uci, position } of theoryMovesFrom(from)) {
    const longer = `${line} ${uci}`.trim();
    const limit = MAX_TRANSPOSED_PLIES[named.has(position) ? "named" : "other"];
    if (longer.split(" ").length <= limit || !reached.has(position)) {
      known.set(longer, position);
    }
    reached.add(position);
  }
}

const entries = new Map<string, Opening>();
for (const [line, position] of known) {
  const opening = named.get(position);
  if (opening) entries.set(line, opening);
}
for (const { eco, moves } of scidLines) {
  const line = moves.map((move) => move.uci).join(" ");
  const last = moves.map((move) => named.get(move.position)).findLast(Boolean);
  if (last && !entries.has(line)) entries.set(line, { eco, name: last.name });
}

const openings = new Map<string, Opening & { movesUci: string[] }>();
for (const [line, { eco, name }] of entries) {
  const key = `${eco} ${name}`;
  const opening = openings.get(key) ?? { eco, name, movesUci: [] };
  opening.movesUci.push(line);
  openings.set(key, opening);
}
const rows = Array.from(openings.keys())
  .sort()
  .map((key) => JSON.stringify(openings.get(key)));
writeFileSync(OUTPUT, `[\n${rows.join(",\n")}\n]\n`);

const distinct = (values: Iterable<unknown>) => new Set(values).size;
console.log(
  `${entries.size} move orders,`,
  `${distinct(Array.from(entries.keys(), (line) => known.get(line)))} positions,`,
  `${distinct(Array.from(entries.values(), ({ name }) => name))} names,`,
  `${distinct(Array.from(entries.values(), ({ eco }) => eco))} codes`,
);
