import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase } from '../../dev/stack/database';
import { startBuiltPreview } from '../../dev/stack/preview';
import { createTemplateDatabase } from './testDatabase';

/** Builds and serves the preview, and seeds the database that each worker copies. */
export default async function setUpTestRun() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'karwan-preview-'));
  process.env.TEMPLATE_DATABASE = await createTemplateDatabase();
  const preview = await startBuiltPreview(outputDirectory);
  process.env.PREVIEW_URL = preview.url;

  return async function tearDownTestRun() {
    await preview.stop();
    await dropDatabase(process.env.TEMPLATE_DATABASE);
    await rm(outputDirectory, { recursive: true });
  };
}
