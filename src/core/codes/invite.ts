const PREFIX = "CCS-CLUB:";

/** Crockford's base 32, which leaves out the letters that look like digits. */
export const INVITE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const INVITE_LENGTH = 12;

const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`);

/** The text of the invite's QR code. */
export const makeInvite = (code: string): string => PREFIX + code;

/** Whether a scanned text is meant as an invite, valid or not. */
export const isInvite = (text: string): boolean =>
  text.trim().toUpperCase().startsWith(PREFIX);

/** The code in a scanned or typed invite; null when there is none. */
export function parseInvite(text: string): string | null {
  const code = text
    .trim()
    .slice(isInvite(text) ? PREFIX.length : 0)
    .toUpperCase()
    .replace(/[\s\u200b\u2010-\u2015-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  return CODE.test(code) ? code : null;
}

/** In groups of four, for reading aloud. */
export const formatInviteCode = (code: string): string =>
  code.replace(/(.{4})(?=.)/g, "$1-");
