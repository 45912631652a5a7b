import { localizeSan, numberedMove } from "../../../src/core/notation/notation";

test.each([
  ["en", "Kg1 Qd8+ Rxe1 Bb5 Nbd7 bxa8=R# O-O-O"],
  ["fr", "Rg1 Dd8+ Txe1 Fb5 Cbd7 bxa8=T# O-O-O"],
  ["it", "Rg1 Dd8+ Txe1 Ab5 Cbd7 bxa8=T# O-O-O"],
  ["es", "Rg1 Dd8+ Txe1 Ab5 Cbd7 bxa8=T# O-O-O"],
])("piece letters in %s", (language, expected) => {
  expect(localizeSan("Kg1 Qd8+ Rxe1 Bb5 Nbd7 bxa8=R# O-O-O", language)).toBe(
    expected,
  );
});

test("a move is numbered by its side", () => {
  expect([numberedMove(22, "Nf3", "fr"), numberedMove(23, "e5", "en")]).toEqual(
    ["12. Cf3", "12… e5"],
  );
});
