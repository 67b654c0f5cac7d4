import helmet from "@fastify/helmet"
import { MAX_HTTP_BODY_BYTES } from "@oncans/protocol"
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type onRequestHookHandler,
} from "fastify"
import {
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod"
import { ApiError } from "./apiError"
import { handleError } from "./errorHandler"

export interface AppOptions {
  /** Without one, nothing is logged. */
  logger?: FastifyBaseLogger
  publicUrl?: string
  tls?: { cert: Buffer; key: Buffer }
  /** The proxy addresses whose `X-Forwarded-*` headers count; true for the direct peer. */
  trustProxy?: boolean | string[]
}

/**
 * Reads a body of any Content-Type as JSON, and an empty one as absent. Many
 * clients and proxies label or chunk an empty body, which Fastify would refuse.
 */
function addJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error")
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>(
    "*",
    { parseAs: "string" },
    (request, body, done) =>
      body === "" ? done(null) : parseJson(request, body, done),
  )
}

/** Responses carry tokens and invite codes. Static files override the header. */
const disableCaching: onRequestHookHandler = (_request, reply, done) => {
  reply.header("Cache-Control", "no-store")
  done()
}

/** Returns a Fastify instance with validation, errors and headers set up, and no routes. */
export async function createApp(
  options: AppOptions = {},
): Promise<FastifyInstance> {
  const app: FastifyInstance = fastify({
    loggerInstance: options.logger,
    https: options.tls ?? null,
    // Fastify's `true` would also believe the addresses that a client itself sends.
    trustProxy:
      options.trustProxy === true
        ? (_address, hopIndex) => hopIndex === 0
        : options.trustProxy,
    bodyLimit: MAX_HTTP_BODY_BYTES,
    // A feed is a request that never ends by itself.
    forceCloseConnections: true,
    frameworkErrors: handleError,
  })
  app.decorate("publicUrl", options.publicUrl)
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(handleError)
  app.setNotFoundHandler(({ method }) => {
    throw new ApiError("not_found", `No ${method} route matches the path`)
  })
  addJsonParser(app)
  app.addHook("onRequest", disableCaching)

  // The options switched off need https, and a venue's LAN is often plain http.
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'", "data:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  })
  return app
}
