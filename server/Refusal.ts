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

/** In place of valibot's own messages, which quote the value, and it may be a password. */
function ruleOf({ type, input, requirement }: v.BaseIssue<unknown>): string {
  if (input === undefined) return "is missing";
  const rules: Record<string, string> = {
    string: "must be a string",
    non_empty: "must not be empty",
    min_length: `needs at least ${requirement} characters`,
    max_length: `is longer than ${requirement} characters`,
    digits: "must be a whole number",
    min_value: `must be at least ${requirement}`,
    max_value: `must be at most ${requirement}`,
    uuid: "must be a UUID",
    excludes: "holds a NUL character",
  };
  return rules[type] ?? "is not valid";
}

/** The input as `schema` reads it, or a 400. */
export function checked<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
): Value {
  const read = v.safeParse(schema, input, {
    abortEarly: true,
    message: ruleOf,
  });
  if (read.success) return read.output;
  const [issue] = read.issues;
  const field = v.getDotPath(issue);
  throw new Refusal(
    "badRequest",
    field ? `"${field}" ${issue.message}.` : "The body must be a JSON object.",
  );
}
