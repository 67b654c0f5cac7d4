import fastifyStatic from "@fastify/static"
import type { FastifyInstance } from "fastify"
import { extname, join } from "node:path"
import { ApiError } from "./apiError"

// This path holds from server/http/ and from the bundle in server/dist/.
const CONSOLE_DIRECTORY = join(import.meta.dirname, "../../admin/dist")

async function serveSinglePageApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: CONSOLE_DIRECTORY })
  // A path that names no file is a page of the console's own router.
  app.setNotFoundHandler((request, reply) => {
    const { pathname } = new URL(request.url, "file:")
    if (request.method !== "GET" || extname(pathname) !== "") {
      throw new ApiError("not_found", "The console has no such file")
    }
    return reply.sendFile("index.html")
  })
}

export async function consoleFiles(app: FastifyInstance): Promise<void> {
  for (const path of ["/", "/console"]) {
    app.get(path, { schema: { hide: true } }, (_request, reply) =>
      reply.redirect("/console/"),
    )
  }
  await app.register(serveSinglePageApp, { prefix: "/console" })
}
