import { collectDefaultMetrics, Counter, Gauge, Registry } from "prom-client"
import { authenticateAdmin } from "../auth/adminGuard"
import { hashSecret } from "../auth/secrets"
import type { RoutePlugin, ServerContext } from "../context"
import { findBearerToken } from "../http/bearerToken"
import { POLLED_ROUTE_LOG_LEVEL } from "../http/logger"

/** The hub counts in plain numbers, which keeps the library off the audio path. */
function createCounter(
  name: string,
  help: string,
  getTotal: () => number,
): Counter {
  return new Counter({
    name,
    help,
    registers: [],
    collect() {
      this.reset()
      this.inc(getTotal())
    },
  })
}

function createGauge(
  name: string,
  help: string,
  getValue: () => number | Promise<number>,
): Gauge {
  return new Gauge({
    name,
    help,
    registers: [],
    async collect() {
      this.set(await getValue())
    },
  })
}

function createRegistry({ hub, database }: ServerContext): Registry {
  const registry = new Registry()
  // These include the event loop delay.
  collectDefaultMetrics({ register: registry })
  for (const metric of [
    createGauge(
      "oncans_connections",
      "Members on comms",
      () => hub.getCounters().connectionCount,
    ),
    createGauge(
      "oncans_database_up",
      "1 if PostgreSQL answers, otherwise 0",
      async () => Number(await database.isUp()),
    ),
    createCounter(
      "oncans_frames_relayed_total",
      "Audio frames sent to listeners",
      () => hub.getCounters().relayedFrameCount,
    ),
    createCounter(
      "oncans_frames_discarded_total",
      "Audio frames discarded",
      () => hub.getCounters().discardedFrameCount,
    ),
  ]) {
    registry.registerMetric(metric)
  }
  return registry
}

export const metricsApi: RoutePlugin<{ metricsToken?: string }> = (
  app,
  { metricsToken, ...context },
  done,
) => {
  const registry = createRegistry(context)
  // Comparing hashes reveals nothing of the token through timing.
  const metricsTokenHash = metricsToken ? hashSecret(metricsToken) : null

  app.get("/metrics", {
    logLevel: POLLED_ROUTE_LOG_LEVEL,
    schema: {
      summary:
        "Get Prometheus metrics, with METRICS_TOKEN or as an administrator",
    },
    handler: async (request, reply) => {
      if (hashSecret(findBearerToken(request) ?? "") !== metricsTokenHash) {
        await authenticateAdmin(context, request)
      }
      const text = await registry.metrics()
      return reply.type(registry.contentType).send(text)
    },
  })

  done()
}
