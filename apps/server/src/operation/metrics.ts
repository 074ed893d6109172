import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../database/database';
import type { AppInstance } from '../http/app-instance';

export function createMetricsRegistry({ $client: pool }: Database): Registry {
  const registry = new Registry();
  new Gauge({
    name: 'database_pool_clients',
    help: 'Connections that are open or idle, and requests that are waiting for one',
    labelNames: ['state'],
    registers: [registry],
    collect(): void {
      this.set({ state: 'open' }, pool.totalCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
  return registry;
}

export function registerRequestMetrics(app: AppInstance, registry: Registry): void {
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Request duration by route pattern and status code',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
    };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

/** A server of its own, so that no route of the public port can expose metrics. */
export function buildMetricsServer(registry: Registry): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
