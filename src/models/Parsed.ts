/** The result of reading outside input: the value, or the reason it was refused. */
export type Parsed<Value, Problem> =
  { ok: true; value: Value } | { ok: false; problem: Problem };
