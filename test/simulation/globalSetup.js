import { createTemplateDatabase, resetDatabase } from '../support/testDatabase';

/** Creates the database that each test file copies: the demo accounts alone. */
export default async function setUpTestRun() {
  process.env.TEMPLATE_DATABASE = await createTemplateDatabase();
  await resetDatabase(process.env.TEMPLATE_DATABASE, { hasDemoHistory: false });
}
