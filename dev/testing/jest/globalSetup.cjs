const { fork } = require('node:child_process');
const { once } = require('node:events');

// The server needs Node's own module loader, so it runs outside the React Native test environment.
module.exports = async function startServerProcess() {
  const serverProcess = fork(require.resolve('./serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(serverProcess, 'exit');
  const [serverUrl] = await Promise.race([once(serverProcess, 'message'), exit]);
  if (typeof serverUrl !== 'string') throw new Error(`Test server exited with code ${serverUrl}`);
  process.env.TEST_SERVER_URL = serverUrl;

  globalThis.stopServerProcess = async () => {
    serverProcess.disconnect();
    await exit;
  };
};
