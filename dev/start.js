const { randomBytes } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');
const logins = require('./logins.json');
const { API_COMMAND, migrateAndSeed } = require('./stack/api');
const { createDatabaseIfAbsent, getDatabaseUrl } = require('./stack/database');
const {
  PrerequisiteError,
  checkDatabaseServer,
  checkPorts,
  checkServerPackages,
} = require('./stack/prerequisites');
const { waitForUrl } = require('./stack/waitForUrl');

const SECRET_PATH = path.join(__dirname, '.secret-key');
const POETRY_RUN = 'poetry -C server run';

const ports = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 5173),
};
// The demo passwords are public, so the API is not on the LAN unless API_HOST says so.
const apiHost = process.env.API_HOST ?? '127.0.0.1';
const serverUrl = `http://127.0.0.1:${ports.API_PORT}`;
const previewOrigins = ['localhost', '127.0.0.1'].map(
  host => `http://${host}:${ports.PREVIEW_PORT}`,
);

/** The key is kept between runs, so that sessions survive a restart. */
function loadSecretKey() {
  if (!existsSync(SECRET_PATH)) {
    writeFileSync(SECRET_PATH, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFileSync(SECRET_PATH, 'utf8');
}

function listProcesses(env) {
  const processes = {
    api: `${POETRY_RUN} ${API_COMMAND.join(' ')} --host ${apiHost} --port ${ports.API_PORT} --log-level warning --reload --reload-dir karwan`,
    metro: `react-native start --port ${ports.METRO_PORT} --no-interactive`,
    // A preview that opened before the API listens would refuse its first sign-in.
    preview: `node dev/stack/waitForUrl.js ${serverUrl}/health && vite --config dev/vite.config.mjs --host 127.0.0.1 --port ${ports.PREVIEW_PORT} --strictPort --logLevel warn`,
    ...(process.env.REDIS_URL && {
      worker: `${POETRY_RUN} celery -A karwan.jobs.worker worker --beat --concurrency 1`,
    }),
  };
  return Object.entries(processes).map(([name, command]) => ({
    name,
    command,
    env,
  }));
}

function printInstructions() {
  const [{ username, password }] = logins;
  console.log(`
  Karwan is running. Ctrl-C stops it.

  Preview  ${previewOrigins[0]}
  API      ${serverUrl}/docs
  Metro    http://localhost:${ports.METRO_PORT}

  Sign in as ${username} with the password ${password} (more in dev/logins.json).
`);
}

async function startDevelopment() {
  checkServerPackages();
  await checkDatabaseServer();
  await checkPorts(ports);

  const environment = {
    DATABASE_URL: getDatabaseUrl(),
    SECRET_KEY: process.env.SECRET_KEY ?? loadSecretKey(),
    CORS_ORIGINS: JSON.stringify(previewOrigins),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
    VITE_SERVER_URL: serverUrl,
  };
  const databaseName = new URL(environment.DATABASE_URL).pathname.slice(1);
  await createDatabaseIfAbsent(databaseName);
  migrateAndSeed(environment);

  const { result } = concurrently(listProcesses(environment), {
    killOthersOn: ['failure', 'success'],
  });
  // Each process has printed its own error by the time `result` rejects.
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await waitForUrl(`http://127.0.0.1:${ports.PREVIEW_PORT}`);
  printInstructions();
}

startDevelopment().catch(error => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
});
