import { findFreePort } from '@hayloft/dev/testing/findFreePort';
import { defineConfig } from '@playwright/test';
import which from 'which';

// Workers load this file again, and inherit the ports through the environment.
process.env.TEST_SERVER_PORT ??= String(await findFreePort());
process.env.TEST_PREVIEW_PORT ??= String(await findFreePort());
const serverPort = process.env.TEST_SERVER_PORT;
const previewPort = process.env.TEST_PREVIEW_PORT;

function findChromium() {
  const candidates = [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'browser',
  reporter: 'list',
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  globalTeardown: './browser/support/globalTeardown.ts',
  webServer: {
    command: `npm run dev -- --database hayloft_test_${serverPort} --preview-only --preview-port ${previewPort}`,
    cwd: '..',
    env: { HOST: '127.0.0.1', PORT: serverPort, PUBLIC_URL: `http://127.0.0.1:${serverPort}` },
    url: `http://localhost:${previewPort}/status`,
    timeout: 180_000,
  },
});
