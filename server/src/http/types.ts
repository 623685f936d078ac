import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Database } from "../db/database";

/** A feature's routes. Their zod schemas check requests and make the OpenAPI description. */
export type Routes<Options = unknown> = FastifyPluginAsyncZod<{ database: Database } & Options>;
