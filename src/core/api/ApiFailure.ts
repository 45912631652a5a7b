import type { RefusalCode } from "../../models/Api";

/** `unreachable` is a server that is slow or absent, or whose reply makes no sense. `noServer` is a build with no address. */
export type ApiProblem = RefusalCode | "unreachable" | "noServer";

export class ApiFailure extends Error {
  constructor(readonly problem: ApiProblem) {
    super(problem);
  }
}
