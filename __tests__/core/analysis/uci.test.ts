import type { EngineListener } from "../../../src/core/analysis/Engine";
import { MAX_SILENT_SECONDS, openEngine } from "../../../src/core/analysis/uci";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function opened() {
  const program = { send: jest.fn(), kill: jest.fn() };
  let listener!: EngineListener;
  const engine = openEngine((given) => {
    listener = given;
    return program;
  });
  return { engine, program, ...listener };
}

test.each([
  ["", "cp 34", 34],
  ["e2e4", "cp 34 upperbound", -34],
  ["e2e4", "cp 0", 0],
  ["", "cp -2500", -1000],
  ["", "mate 3", 1000],
  ["e2e4", "mate -2", 1000],
])("after '%s', a score of %s is %i for White", async (line, score, evalCp) => {
  const { engine, onLine } = opened();
  const verdict = engine.search(line ? [line] : [], 1000);
  onLine("info depth 1 score cp 777 nodes 20 pv a2a3");
  onLine(
    `info depth 9 seldepth 12 multipv 1 score ${score} nodes 1000 pv e7e8q`,
  );
  onLine("bestmove e7e8q ponder a7a6");
  expect(await verdict).toEqual({ evalCp, bestUci: "e7e8q" });
});

test("sends the whole line, so that repetitions are seen", () => {
  const { engine, program } = opened();
  void engine.search(["g1f3", "g8f6"], 500);
  expect(program.send.mock.calls.flat()).toEqual([
    "uci",
    "position startpos moves g1f3 g8f6",
    "go nodes 500",
  ]);
});

type Opened = ReturnType<typeof opened>;

test.each<[string, (opened: Opened) => void]>([
  ["cancelled", ({ engine }) => engine.close()],
  ["crashed", ({ onCrash }) => onCrash()],
  ["crashed", ({ onLine }) => onLine("bestmove (none)")],
  ["unsupported", ({ onLine }) => onLine("unsupported")],
  ["silent", () => jest.advanceTimersByTime(MAX_SILENT_SECONDS * 1000)],
])(
  "%s: the program is killed, and every search rejects",
  async (problem, end) => {
    const session = opened();
    const verdict = session.engine.search([], 1000);
    end(session);
    await expect(verdict).rejects.toMatchObject({ problem });
    session.engine.close();
    await expect(session.engine.search([], 1)).rejects.toMatchObject({
      problem,
    });
    expect(session.program.kill).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  },
);

test("a slow engine that still reports is left to work", () => {
  const { engine, program, onLine } = opened();
  void engine.search([], 1000);
  for (let depth = 1; depth < 4; depth++) {
    jest.advanceTimersByTime((MAX_SILENT_SECONDS - 1) * 1000);
    onLine(`info depth ${depth} score cp 1`);
  }
  expect(program.kill).not.toHaveBeenCalled();
});
