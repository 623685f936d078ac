import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { sqlStateOf } from "../db/database";
import { HttpError } from "../failures";

/** What may be logged of an error. A failed query's message quotes its parameters, which may be personal. */
export function loggable(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const sqlState = sqlStateOf(error);
  const { constraint, routine } = (error.cause ?? {}) as Record<string, unknown>;
  const isFailedQuery = "params" in error;
  return {
    type: error.name,
    ...(isFailedQuery ? { sqlState, constraint, routine } : { message: error.message }),
    stack: error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim(),
  };
}

export function answerWithProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const megabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return reply
      .code(413)
      .send({ message: `The request is larger than the limit of ${megabytes} MB.` });
  }
  if (status < 500 || error instanceof HttpError)
    return reply.code(status).send({ message: error.message });
  request.log.error({ failure: loggable(error) }, "request failed");
  return reply.code(500).send({ message: "The server could not finish this. Try again shortly." });
}
