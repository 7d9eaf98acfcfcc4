import { rm } from 'node:fs/promises';
import { dropDatabase } from '@hayloft/dev/server/databases';

export default async function removeDevStorage() {
  const databaseName = `hayloft_test_${process.env.TEST_SERVER_PORT}`;
  await dropDatabase(databaseName);
  await rm(new URL(`../../../dev/.data/${databaseName}`, import.meta.url), {
    recursive: true,
    force: true,
    maxRetries: 3,
  });
}
