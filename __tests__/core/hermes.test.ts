import { scenario } from "../support/coreScenario";
import { runOnHermes } from "../support/hermes";

// The VM is built for Intel and AMD only.
const onHermes = process.arch === "x64" ? test : test.skip;

onHermes(
  "the pure core gives the same answers on the Hermes VM as on Node",
  () => {
    const expected = JSON.parse(JSON.stringify(scenario()));
    expect(expected).toMatchObject({
      ending: "½-½ flag",
      opening: { eco: "B01" },
      scanned: { ok: true },
    });
    expect(runOnHermes("__tests__/support/coreScenario.ts")).toEqual(expected);
  },
  180_000,
);
