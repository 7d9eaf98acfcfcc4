import { parseConfig } from './config';
import { exitWithError } from './errors';
import { startServer } from './startServer';

try {
  const server = await startServer(parseConfig(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.stop().catch(exitWithError));
  }
} catch (error) {
  exitWithError(error);
}
