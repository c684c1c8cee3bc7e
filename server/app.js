import { EventEmitter } from "node:events";
import fs from "node:fs";
import autoload from "@fastify/autoload";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import helmet from "helmet";
import { LIMITS } from "../rules/limits.js";
import { FOR_ANYONE, guardRoute } from "./accounts/access.js";
import { backUp } from "./backups/backups.js";
import { watchClock } from "./clock.js";
import { migrate } from "./db/migrate.js";
import { openDatabase } from "./db/open.js";
import serveDesktop from "./http/desktop.js";
import { answerError } from "./http/errors.js";
import { jsonOf } from "./http/json.js";
import { notFound } from "./http/refusal.js";
import { validatorCompiler } from "./http/schemas.js";
import { createJobs } from "./jobs.js";
import { openVault } from "./secrets.js";

const { version } = JSON.parse(
  fs.readFileSync(new URL("../package.json", import.meta.url)),
);

// A URL can hold a secret link or a guest's phone, so only the route's pattern is logged.
const logSerializers = {
  req: (request) => ({
    method: request.method,
    route: request.routeOptions?.url,
  }),
  err: ({ name, code, stack }) => ({ name, code, stack }),
};

async function addStorage(app) {
  const { dataDir, databaseFile, keyFile } = app.settings;
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // A new key would open none of the stored links and passwords.
  if (fs.existsSync(databaseFile) && !fs.existsSync(keyFile)) {
    throw new Error(
      `The key ${keyFile} is missing. Copy it back from a backup of this database.`,
    );
  }
  app.decorate("vault", openVault(keyFile));
  const { db, sqlite } = openDatabase(databaseFile);
  app.decorate("db", db);
  app.decorate("sqlite", sqlite);
  app.addHook("onClose", () => db.destroy());
  await migrate(db, {
    beforeUpgrade: () => backUp(sqlite, app.settings, "upgrade"),
  });
}

async function addHttpConventions(app) {
  app.setValidatorCompiler(validatorCompiler);
  app.setReplySerializer(jsonOf);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });

  // Clients often send the JSON content type with no body, as on "Sync now".
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser(
    "application/json",
    { parseAs: "string" },
    (request, body, done) =>
      body === "" ? done(null, undefined) : parseJson(request, body, done),
  );

  // Any origin may call: access rests on the bearer token, never on a cookie.
  await app.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["Content-Disposition", "Saved-Version"],
  });
  // Fastify's plugin for Helmet sets it up anew for each request, which is a tenth of a small one's time.
  const setSafeHeaders = helmet({
    // A server on the guesthouse's own network has no HTTPS.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  app.addHook("onRequest", (request, reply, done) =>
    setSafeHeaders(request.raw, reply.raw, done),
  );
  // A compressed size can give a secret away only to someone who can make signed-in
  // requests, and no browser adds a bearer token to another site's request.
  await app.register(compress, {
    threshold: 2048,
    // A small upload could unpack to any size.
    globalDecompression: false,
  });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      info: { title: "Guesthouse", version },
      components: {
        securitySchemes: { session: { type: "http", scheme: "bearer" } },
      },
      security: [{ session: [] }],
    },
    transform(input) {
      const { url, schema } = jsonSchemaTransform(input);
      const { access = "owner" } = input.route.config ?? {};
      const security = access === "open" ? [] : undefined;
      return { url, schema: { ...schema, security, "x-access": access } };
    },
  });
  app.decorateRequest("caller", null);
  app.addHook("onRequest", guardRoute);
}

/** The whole server, not yet listening and with its jobs not yet started. */
export async function buildApp(settings, { logStream } = {}) {
  const app = Fastify({
    logger: {
      level: settings.logLevel,
      serializers: logSerializers,
      stream: logStream,
    },
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: settings.trustProxy,
    frameworkErrors: answerError,
    // Plugins can load slowly from a slow disk, so there is no time limit.
    pluginTimeout: 0,
  });
  app.decorate("settings", settings);
  app.decorate("live", new EventEmitter().setMaxListeners(0));
  app.decorate("jobs", createJobs(app.log));
  // Features add to these, so that reservations/ and rooms/ need not know them.
  app.decorate("stayWarnings", []);
  app.decorate("stayFacts", []);
  app.decorate("onRoomRemoved", []);
  app.decorate("channelStays", { record: null, catchUp: null, transact: null });

  await addStorage(app);
  app.addHook("onClose", () => app.jobs.stop());
  watchClock(app);
  await addHttpConventions(app);

  const open = { config: FOR_ANYONE };
  app.get("/health", open, () => ({ status: "ok", version }));
  app.get("/openapi.json", open, () => app.swagger());
  await app.register(serveDesktop);
  // Each feature's routes.js is its entry: it declares the routes, jobs and hooks.
  await app.register(autoload, {
    dir: import.meta.dirname,
    matchFilter: /\/routes\.js$/,
    indexPattern: /^$/,
    dirNameRoutePrefix: false,
  });
  await app.ready();
  return app;
}
