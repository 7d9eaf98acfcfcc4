import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it } from 'vitest';
import { ConversionBatch } from './ConversionBatch';

const server = await setUpTestServer({ jobQueues: ['conversion'] });

describe('when the reply to a conversion request is lost', () => {
  let user, phone, batch;

  beforeEach(async () => {
    user = await createTestUser(server);
    phone = await createSignedInPhone(user);
    batch = new ConversionBatch(phone.session, [await user.createFile('prices.csv')]);
    phone.proxy.setFaults(({ path }) => path === '/convert' && 'dropResponse');
    await batch.convertRemaining();
    phone.proxy.clearFaults();
  });

  it('marks the item as failed', () => {
    expect(batch.store.getState().items).toMatchObject([{ status: 'failed' }]);
  });

  it("finishes on Retry with the first request's copy", async () => {
    await waitUntil(async () => (await user.listNames()).includes('prices.hsheet'));

    await batch.convertRemaining();

    expect(batch.store.getState().items).toMatchObject([{ status: 'done' }]);
    expect(await user.listNames()).toEqual(['prices.csv', 'prices.hsheet']);
  });
});
