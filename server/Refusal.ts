import * as v from "valibot";

import type { RefusalCode } from "../src/models/Api";

const STATUS: Record<RefusalCode, number> = {
  badRequest: 400,
  badPgn: 400,
  wrongCredentials: 401,
  signedOut: 401,
  forbidden: 403,
  notFound: 404,
  inviteNotValid: 404,
  playerNotFound: 404,
  usernameTaken: 409,
  alreadyInClub: 409,
  clubFull: 409,
  tooManyGames: 409,
  tooLarge: 413,
  tooManyRequests: 429,
  serverFault: 500,
  siteFailed: 502,
  siteNotSetUp: 503,
};

export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
    this.statusCode = STATUS[code];
  }
}

/** Names the field and its rule. valibot's own messages quote the value, which may be a password. */
function describe(issue: v.BaseIssue<unknown>): string {
  const field = v.getDotPath(issue);
  if (!field) return "The body must be a JSON object.";
  if (issue.input === undefined) return `"${field}" is missing.`;
  const rule = [issue.type.replace(/_/g, " "), issue.expected];
  return `"${field}" is not valid (${rule.filter(Boolean).join(" ")}).`;
}

/** The input as `schema` reads it, or a 400. */
export function checked<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
): Value {
  const read = v.safeParse(schema, input, { abortEarly: true });
  if (read.success) return read.output;
  throw new Refusal("badRequest", describe(read.issues[0]));
}
