import type { FastifyInstance } from 'fastify';

/** Shorter than the 10 s after which Docker sends SIGKILL. Interrupted transfers resume. */
const DRAIN_TIMEOUT_MS = 5000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting requests, and gives the running ones DRAIN_TIMEOUT_MS to finish. */
export async function closeHttpServer(httpServer: FastifyInstance): Promise<void> {
  const { server } = httpServer;
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  try {
    await httpServer.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }
}
