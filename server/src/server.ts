import { constants as zlib } from "node:zlib";
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import { sql } from "drizzle-orm";
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { z } from "zod";
import { adminRoutes } from "./admin/routes";
import { activationRoutes } from "./auth/activationRoutes";
import type { SignInOptions } from "./auth/options";
import { auditRoutes } from "./audit/routes";
import { requireUser } from "./auth/requireUser";
import { signInRoutes } from "./auth/routes";
import { consignmentRoutes } from "./consignments/routes";
import type { Database } from "./db/database";
import { answerWithProblem } from "./http/problems";
import { serveWebApp } from "./http/webApp";
import { serveLiveStatus } from "./live/routes";
import { reportRoutes } from "./reports/routes";
import { syncRoutes } from "./sync/routes";

export interface ServerOptions {
  database: Database;
  /** The app's web build; without it only the API is served. */
  webAppFolder?: string;
  signIn?: SignInOptions;
  /** Tests shorten the time between a live socket's pings. */
  livePingMs?: number;
  logger?: FastifyServerOptions["logger"];
}

/** The whole service, not yet listening. */
export async function buildServer({
  database,
  webAppFolder,
  signIn = {},
  livePingMs,
  logger,
}: ServerOptions): Promise<FastifyInstance> {
  // Request lines would put addresses and sign-in codes in the log.
  const server = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerWithProblem);

  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        "script-src": ["'self'", "'wasm-unsafe-eval'"],
        "style-src": ["'self'", "'unsafe-inline'"],
        "font-src": ["'self'"],
        "img-src": ["'self'", "data:", "blob:"],
        // It would break the demo over plain HTTP on a local network.
        "upgrade-insecure-requests": null,
      },
    },
  });
  await server.register(compress, {
    encodings: ["gzip"],
    requestEncodings: ["gzip"],
    zlibOptions: { level: zlib.Z_BEST_SPEED },
  });
  await server.register(swagger, {
    openapi: {
      info: { title: "Textbook Tracker", version: "1" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });

  await serveLiveStatus(server, database, livePingMs);
  server.get("/openapi.json", { schema: { hide: true } }, () => server.swagger());
  server.get(
    "/health",
    {
      schema: {
        summary: "Answers once the service is ready",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await database.driver.orm.execute(sql`select 1`);
      return { status: "ok" };
    },
  );

  await server.register(signInRoutes, { database, signIn });
  await server.register(async (signedIn) => {
    requireUser(signedIn, database);
    await signedIn.register(activationRoutes, { database, signIn });
    await signedIn.register(syncRoutes, { database });
    await signedIn.register(consignmentRoutes, { database });
    await signedIn.register(reportRoutes, { database });
    await signedIn.register(auditRoutes, { database });
    await signedIn.register(adminRoutes, { database });
  });
  await serveWebApp(server, webAppFolder);
  return server;
}
