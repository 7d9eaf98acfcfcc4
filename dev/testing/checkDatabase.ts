import { exitWithError } from '@hayloft/server/errors';
import { createDatabase, dropDatabase } from '../server/databases';

// Runs before the tests, so that a wrong DATABASE_URL gives one line and not a failure per file.
const databaseName = `hayloft_test_${process.pid}`;
await createDatabase(databaseName).catch(exitWithError);
await dropDatabase(databaseName);
