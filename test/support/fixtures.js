import { test as base, expect } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestApi } from '../../dev/stack/api';
import { dropDatabase } from '../../dev/stack/database';
import avoidKabulMidnight from '../avoidKabulMidnight';
import Company from './Company';
import Phone from './Phone';
import {
  createTestDatabase,
  getServerEnvironment,
  resetDatabase,
} from './testDatabase';

export { expect };

export const test = base.extend({
  language: ['en', { option: true }],
  /** False: every branch starts with its accounts and no records. */
  hasDemoHistory: [false, { option: true }],

  /** One API and one database for each worker. */
  server: [
    async ({}, provide) => {
      const database = await createTestDatabase(process.env.TEMPLATE_DATABASE);
      const uploadDirectory = path.join(tmpdir(), database);
      const api = await startTestApi({
        ...getServerEnvironment(database),
        CORS_ORIGINS: JSON.stringify([process.env.PREVIEW_URL]),
        UPLOAD_DIRECTORY: uploadDirectory,
      });
      await provide({ url: api.url, database });
      await api.stop();
      await dropDatabase(database);
      await rm(uploadDirectory, { recursive: true, force: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Prepares and reads records through the API. */
  company: [
    async ({ server, hasDemoHistory }, provide, { timeout }) => {
      await avoidKabulMidnight(timeout);
      await resetDatabase(server.database, { hasDemoHistory });
      await provide(new Company(server.url));
    },
    // A timeout of its own keeps the wait out of the test's time.
    { timeout: 240_000 },
  ],

  /** `openPhone(username?, route?)` opens the app in its own browser context, signs in and opens a menu route. A page error fails the test. */
  openPhone: async ({ browser, company, language }, provide) => {
    const phones = [];
    await provide(async (username, route) => {
      const context = await browser.newContext();
      const phone = new Phone(await context.newPage(), language);
      phones.push(phone);
      await phone.launch(company.serverUrl);
      if (username) {
        await phone.signIn(username);
      }
      if (route) {
        await phone.openRoute(route);
      }
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(phones.flatMap(phone => phone.pageErrors)).toEqual([]);
  },
});
