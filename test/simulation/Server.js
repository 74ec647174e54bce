import { createHmac, randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestApi } from '../../dev/stack/api';
import { dropDatabase, runSql } from '../../dev/stack/database';
import Company from '../support/Company';
import {
  createTestDatabase,
  getServerEnvironment,
} from '../support/testDatabase';

const DAY_SECONDS = 24 * 60 * 60;

/** The real API on its own database, with the demo accounts and no history. */
export default class Server {
  secretKey = randomBytes(32).toString('hex');

  async start() {
    this.database = await createTestDatabase(process.env.TEMPLATE_DATABASE);
    this.uploadDirectory = await mkdtemp(path.join(tmpdir(), 'karwan-'));
    this.api = await startTestApi({
      ...getServerEnvironment(this.database),
      SECRET_KEY: this.secretKey,
      UPLOAD_DIRECTORY: this.uploadDirectory,
      // A token expires only when a test says so, however long the run is.
      ACCESS_TOKEN_SECONDS: String(DAY_SECONDS),
    });
    this.url = this.api.url;
    this.company = new Company(this.url);
  }

  async stop() {
    await this.api?.stop();
    await dropDatabase(this.database);
    await rm(this.uploadDirectory, { recursive: true });
  }

  /** Returns `token`, correctly signed, with an expiry time in the past. */
  expireToken(token) {
    const [header, payload] = token.split('.');
    const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
    const expiredPayload = Buffer.from(
      JSON.stringify({ ...claims, exp: claims.exp - 2 * DAY_SECONDS }),
    ).toString('base64url');
    const signature = createHmac('sha256', this.secretKey)
      .update(`${header}.${expiredPayload}`)
      .digest('base64url');
    return `${header}.${expiredPayload}.${signature}`;
  }

  /** Returns the idempotency keys of the committed writes. */
  async listAppliedKeys() {
    const { rows } = await runSql(
      this.database,
      'SELECT key FROM idempotency_records',
    );
    return new Set(rows.map(row => row.key));
  }
}
