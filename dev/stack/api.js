const { execFileSync, spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const { createServer } = require('node:net');
const path = require('node:path');
const { waitForUrl } = require('./waitForUrl');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

// Node and uvicorn both close an idle connection after 5 s, which resets a request sent just then.
const KEEP_ALIVE_SECONDS = 600;
const API_COMMAND = ['uvicorn', '--factory', 'karwan.main:create_app'];

/** Runs `command` in the server's Poetry environment, with `environment` added. */
function runServerCommand(command, environment = {}, stdio = 'inherit') {
  execFileSync('poetry', ['-C', SERVER_DIRECTORY, 'run', ...command], {
    env: { ...process.env, ...environment },
    stdio,
  });
}

function migrateAndSeed(environment, stdio) {
  runServerCommand(['karwan', 'migrate'], environment, stdio);
  runServerCommand(['python', '../dev/demo_data'], environment, stdio);
}

// get-port is an ES module, which this file cannot import when Jest loads it.
async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Starts an API for tests on a free loopback port. Resolves with `{url, stop}`. */
async function startTestApi(environment) {
  const port = await findFreePort();
  const options = [
    `--port=${port}`,
    '--log-level=warning',
    `--timeout-keep-alive=${KEEP_ALIVE_SECONDS}`,
  ];
  const api = spawn(
    'poetry',
    ['-C', SERVER_DIRECTORY, 'run', ...API_COMMAND, ...options],
    {
      env: {
        ...process.env,
        SECRET_KEY: randomBytes(32).toString('hex'),
        LOG_LEVEL: 'WARNING',
        ...environment,
      },
      stdio: 'inherit',
    },
  );
  const exit = once(api, 'exit');
  const url = `http://127.0.0.1:${port}`;
  async function stop() {
    api.kill();
    await exit;
  }
  await waitForUrl(`${url}/health`).catch(async error => {
    await stop();
    throw error;
  });
  return { url, stop };
}

module.exports = {
  API_COMMAND,
  migrateAndSeed,
  runServerCommand,
  startTestApi,
};
