const which = require('which');
const { runServerCommand } = require('./api');
const { getDatabaseUrl, runSql } = require('./database');

/** Its message is the one line that the developer sees. */
class PrerequisiteError extends Error {}

function checkServerPackages() {
  if (!which.sync('poetry', { nothrow: true })) {
    throw new PrerequisiteError(
      'Poetry is not on PATH. Install Poetry 2 and Python 3.11 or later.',
    );
  }
  try {
    runServerCommand(['python', '-c', 'import karwan, uvicorn'], {}, 'ignore');
  } catch {
    throw new PrerequisiteError(
      'The server packages are missing. Run: poetry -C server install',
    );
  }
}

async function checkDatabaseServer() {
  try {
    await runSql('postgres', 'SELECT 1');
  } catch (error) {
    const { host } = new URL(getDatabaseUrl());
    throw new PrerequisiteError(
      `PostgreSQL at ${host} is unreachable (${error.message || error.code}). Start it, or set DATABASE_URL=postgresql://user:password@host:5432/karwan_dev`,
    );
  }
}

async function checkPorts(portsByVariable) {
  const { default: getPort } = await import('get-port');
  for (const [variable, port] of Object.entries(portsByVariable)) {
    if ((await getPort({ port })) !== port) {
      throw new PrerequisiteError(
        `Port ${port} is in use. Stop its process, or set ${variable} to another port.`,
      );
    }
  }
}

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new PrerequisiteError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

module.exports = {
  PrerequisiteError,
  checkDatabaseServer,
  checkPorts,
  checkServerPackages,
  findChromium,
};
