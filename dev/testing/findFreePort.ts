import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/** Stays below the ephemeral range, from which any outgoing connection could take the port. */
export function findFreePort(): Promise<number> {
  const firstPort = randomInt(11_000, 30_000);
  return getPort({ port: portNumbers(firstPort, firstPort + 100) });
}
