import { formatTiming } from "../../../src/core/clock/format";
import { PRESETS } from "../../../src/core/clock/presets";
import { translator } from "../../../src/core/i18n/translator";
import {
  formOf,
  parseControlForm,
} from "../../../src/features/setup/logic/controlForm";
import { describeTiming } from "../../../src/features/setup/logic/describeTiming";

const parse = (typed) => parseControlForm({ ...formOf(), ...typed });

test.each([
  [{ minutes: " 03 ", increment: "+2" }, "3+2", "3 min each, plus 2 s a move."],
  [
    { minutes: "", seconds: "45", increment: "" },
    "0:45+0",
    "45 s each, no increment.",
  ],
  [{ minutes: "0", increment: "5" }, "0+5", "5 s each, plus 5 s a move."],
  [
    { minutes: "６００", increment: "60" },
    "600+60",
    "600 min each, plus 60 s a move.",
  ],
  [
    { increment: "5", bonusKind: "delay" },
    "10 d5",
    "10 min each, with 5 s of delay before the clock runs.",
  ],
  [
    { odds: true, blackMinutes: "1", blackSeconds: "30" },
    "10|1:30+0",
    "10 min for White and 1 min 30 s for Black, no increment.",
  ],
  [
    { stage2: true, stage3: true },
    "10/40, 30/60, 15+0",
    "10 min each, 30 min more after move 40, 15 min more after move 60, no increment.",
  ],
  [
    { stage2Move: "x", stage3: true, blackMinutes: "x" },
    "10+0",
    "10 min each, no increment.",
  ],
])("%j is %s", (typed, short, sentence) => {
  const { value } = parse(typed);
  expect([formatTiming(value), describeTiming(value, translator.t)]).toEqual([
    short,
    sentence,
  ]);
});

test.each([
  [{ minutes: "601" }, { minutes: { type: "range", min: 0, max: 600 } }],
  [{ minutes: "2,5" }, { minutes: { type: "range", min: 0, max: 600 } }],
  [{ minutes: "1e2" }, { minutes: { type: "range", min: 0, max: 600 } }],
  [{ seconds: "60" }, { seconds: { type: "range", min: 0, max: 59 } }],
  [{ increment: "-1" }, { increment: { type: "range", min: 0, max: 60 } }],
  [{ minutes: "0" }, { minutes: { type: "noTime" } }],
  [{ odds: true, blackMinutes: "0" }, { blackMinutes: { type: "noTime" } }],
  [
    { stage2: true, stage2Move: "" },
    { stage2Move: { type: "range", min: 1, max: 200 } },
  ],
  [
    { stage2: true, stage3: true, stage3Move: "40" },
    { stage3Move: { type: "stageOrder", move: 40 } },
  ],
])("%j is refused at its field", (typed, problem) => {
  expect(parse(typed)).toEqual({ ok: false, problem });
});

test.each(PRESETS)("the form holds $name exactly", (preset) => {
  expect(preset).toMatchObject(parseControlForm(formOf(preset)).value);
});
