import { resources } from "../../../src/core/i18n/resources";
import { translator } from "../../../src/core/i18n/translator";

const flatten = (tree, path = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );
const slots = (language) =>
  Object.fromEntries(
    flatten(resources[language].translation).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\{\w+/g))].sort(),
    ]),
  );

test.each(["fr", "it", "es"])(
  "%s has English's keys, with the same slots",
  (language) => {
    expect(slots(language)).toEqual(slots("en"));
  },
);

test.each(["en", "fr", "it", "es"])(
  "%s has no blank string, and both forms of each plural",
  (language) => {
    const entries = flatten(resources[language].translation);
    expect(entries.filter(([, text]) => !text.trim())).toEqual([]);
    const stems = (suffix) =>
      entries
        .filter(([key]) => key.endsWith(suffix))
        .map(([key]) => key.slice(0, -suffix.length))
        .sort();
    expect(stems("_one")).toEqual(stems("_other"));
  },
);

test.each([
  ["en", 0, "0 free games left"],
  ["en", 1, "1 free game left"],
  ["fr", 0, "0 partie gratuite restante"],
  ["it", 1, "1 partita gratuita rimasta"],
  ["es", 20, "Quedan 20 partidas gratis"],
])("in %s, %i takes its plural", (lng, count, text) => {
  expect(translator.t("home.freeGames", { lng, count })).toBe(text);
});
