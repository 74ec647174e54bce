import { randomUUID } from 'node:crypto';
import { migrateAndSeed } from '../../dev/stack/api';
import {
  createDatabaseIfAbsent,
  getDatabaseUrl,
  runSql,
} from '../../dev/stack/database';

const ACCOUNT_TABLES = ['branches', 'users'];

export async function createTestDatabase(template) {
  const name = `karwan_e2e_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfAbsent(name, template);
  await runSql(
    'postgres',
    `ALTER DATABASE ${name} SET synchronous_commit = off`,
  );
  return name;
}

/** Returns the server's environment for `database`, with cheap password hashes. */
export function getServerEnvironment(database) {
  return { DATABASE_URL: getDatabaseUrl(database), BCRYPT_ROUNDS: '4' };
}

/** Returns `{name, columns}` for each table; `columns` lists the ones that an INSERT can set. */
async function listTables(database) {
  const { rows } = await runSql(
    database,
    `SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
     FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name <> 'alembic_version' AND is_generated = 'NEVER'
     GROUP BY table_name`,
  );
  return rows;
}

/** Creates a database with the demo data, and a copy of each table in the schema `demo`. */
export async function createTemplateDatabase() {
  const database = await createTestDatabase();
  migrateAndSeed(getServerEnvironment(database), 'pipe');
  const copies = (await listTables(database)).map(
    ({ name }) => `CREATE TABLE demo.${name} AS TABLE ${name};`,
  );
  await runSql(database, `CREATE SCHEMA demo; ${copies.join(' ')}`);
  return database;
}

/** Restores the demo branches and accounts, with their history only when `hasDemoHistory`. */
export async function resetDatabase(database, { hasDemoHistory }) {
  const tables = await listTables(database);
  const setTriggers = action =>
    tables
      .map(({ name }) => `ALTER TABLE ${name} ${action} TRIGGER USER;`)
      .join(' ');
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const deletes = tables.map(
    ({ name }) => `deleted_${name} AS (DELETE FROM ${name})`,
  );
  const inserts = tables
    .filter(({ name }) => hasDemoHistory || ACCOUNT_TABLES.includes(name))
    .map(
      ({ name, columns }) =>
        `restored_${name} AS (INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM demo.${name})`,
    );
  const resetCounters = hasDemoHistory
    ? ''
    : 'UPDATE branches SET last_shipment_number = 0, last_batch_number = 0, wallet_balance = 0;';
  // Requests of the previous test can still be running. A write locks `users` first, so it cannot
  // deadlock with this order. A read locks tables in any order, and would deadlock with TRUNCATE.
  await runSql(
    database,
    `LOCK TABLE users;
     ${setTriggers('DISABLE')}
     WITH ${deletes.join(', ')} SELECT;
     WITH ${inserts.join(', ')} SELECT;
     ${resetCounters}
     ${setTriggers('ENABLE')}`,
  );
}
