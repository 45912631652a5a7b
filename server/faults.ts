import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { Refusal } from "./Refusal";

/** What is safe to log. Drizzle's message lists a query's values, and PostgreSQL's `detail` a row's. */
export function faultOf(error: unknown) {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const { code, message, stack } = (cause ?? {}) as NodeJS.ErrnoException;
  return { code, message, stack };
}

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new Refusal("tooLarge", `The body is over ${bodyLimit} bytes.`);
  }
  if (statusCode < 500) return new Refusal("badRequest", error.message);
  request.log.error({ fault: faultOf(error) }, "A request failed");
  return new Refusal("serverFault", "The server failed. Try again.");
}

/** Every error leaves as `{error, message}`. */
export function sendRefusal(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { statusCode, code, message } = refusalOf(error, request);
  if (statusCode === 401) reply.header("www-authenticate", "Bearer");
  reply.code(statusCode).send({ error: code, message });
}
