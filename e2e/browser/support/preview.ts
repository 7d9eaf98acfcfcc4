import { DEV_PASSWORD } from '@hayloft/dev/seed/logins';
import { TestUser } from '@hayloft/dev/testing/TestUser';
import type { APIRequestContext, Page } from '@playwright/test';

const serverUrl = `http://127.0.0.1:${process.env.TEST_SERVER_PORT}`;

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function signIn(page: Page, username: string) {
  await page.goto('/');
  await page.getByLabel('Server address').fill(serverUrl);
  await clickButton(page, 'Connect');
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(DEV_PASSWORD);
  await clickButton(page, 'Sign in');
}

/** Returns an HTTP client for an account of the sample drive. */
export async function signInOverHttp(request: APIRequestContext, username: string) {
  const data = { username, password: DEV_PASSWORD };
  const { token, account } = await (await request.post(`${serverUrl}/auth/login`, { data })).json();
  return new TestUser(serverUrl, token, account);
}
