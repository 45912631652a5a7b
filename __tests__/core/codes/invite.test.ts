import * as fc from "fast-check";

import {
  formatInviteCode,
  INVITE_ALPHABET,
  makeInvite,
  parseInvite,
} from "../../../src/core/codes/invite";

test.each([
  ["CCS-CLUB:0123ABCD4567", "0123ABCD4567"],
  [" ccs-club:0123abcd4567\r\n", "0123ABCD4567"],
  ["ol23 abcd\u00a04567", "0123ABCD4567"],
  ["OI23–ABCD–4567", "0123ABCD4567"],
  ["0123-ABCD-456", null],
  ["0123-ABCD-456U", null],
  ["CCS-CLUB:", null],
  ["https://example.com/0123ABCD4567", null],
])("%j reads as %j", (text, code) => {
  expect(parseInvite(text)).toBe(code);
});

test("every code comes back from its QR text and from its printed form", () => {
  const unit = fc.constantFrom(...INVITE_ALPHABET);
  fc.assert(
    fc.property(fc.string({ unit, minLength: 12, maxLength: 12 }), (code) => {
      expect(parseInvite(makeInvite(code))).toBe(code);
      expect(formatInviteCode(code)).toMatch(/^\w{4}-\w{4}-\w{4}$/);
      expect(parseInvite(formatInviteCode(code))).toBe(code);
    }),
    { seed: 6 },
  );
});
