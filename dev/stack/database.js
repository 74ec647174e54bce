const { userInfo } = require('node:os');
const { Client, escapeIdentifier } = require('pg');

const DEFAULT_DATABASE_URL = `postgresql://${userInfo().username}@localhost:5432/karwan_dev`;

/** Returns DATABASE_URL, or the same server's database `databaseName`. */
function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.username ||= userInfo().username;
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url.href;
}

async function runSql(databaseName, statement, values) {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfAbsent(name, template = 'template0') {
  const { rowCount } = await runSql(
    'postgres',
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runSql(
      'postgres',
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
    );
  }
}

async function dropDatabase(name) {
  await runSql(
    'postgres',
    `DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}

module.exports = {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
  runSql,
};
