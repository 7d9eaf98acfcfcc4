import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { expect, it } from 'vitest';
import { ConversionBatch } from './ConversionBatch';

const server = await setUpTestServer({ jobQueues: ['conversion'] });

it('makes one copy when Retry follows a lost reply', async () => {
  const user = await createTestUser(server);
  const phone = await createSignedInPhone(user);
  const batch = new ConversionBatch(phone.session, [await user.createFile('prices.csv')]);
  phone.proxy.setFaults(({ path }) => path === '/convert' && 'dropResponse');
  await batch.convertRemaining();
  const [failedItem] = batch.store.getState().items;
  phone.proxy.clearFaults();
  await waitUntil(async () => (await user.listNames()).includes('prices.hsheet'));

  await batch.convertRemaining();

  expect([failedItem.status, batch.store.getState().items[0].status]).toEqual(['failed', 'done']);
  expect(await user.listNames()).toEqual(['prices.csv', 'prices.hsheet']);
});
