import path from "node:path";
import fastifyStatic from "@fastify/static";
import fs from "node:fs";
import { notFound, Refusal } from "./refusal.js";

export const DESKTOP_FOLDER = path.join(import.meta.dirname, "../../dist");

const hasContentHash = (file) => /[.-][0-9a-f]{32}\./.test(file);

/** Serves the web build under /app/. Any path that is no file is a deep link. */
export default async function serveDesktop(app) {
  app.addHook("onRoute", (route) => {
    route.config = { ...route.config, access: "open" };
    route.schema = { hide: true };
  });
  await app.register(fastifyStatic, {
    root: DESKTOP_FOLDER,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  for (const url of ["/", "/app"]) {
    app.get(url, (request, reply) => reply.redirect("/app/"));
  }

  app.get("/app/*", (request, reply) => {
    const file = request.params["*"];
    if (hasContentHash(file)) {
      return reply.sendFile(file, { maxAge: "1y", immutable: true });
    }
    if (file.includes("\0")) throw notFound();
    if (path.extname(file)) return reply.sendFile(file);
    if (!fs.existsSync(path.join(DESKTOP_FOLDER, "index.html"))) {
      throw new Refusal(
        503,
        "desktop_not_built",
        "The desktop app is not built. Start the server with `npm start`",
      );
    }
    return reply.sendFile("index.html");
  });
}
