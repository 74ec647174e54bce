import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemplateDatabase } from './testDatabase';
import { dropDatabase } from '../../dev/stack/database';

/** Builds and serves the preview, and seeds the database that each worker copies. */
export default async function setUpTestRun() {
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'karwan-preview-'));
  const viteConfig = {
    configFile: path.join(__dirname, '../../dev/vite.config.mjs'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(viteConfig);
  process.env.TEMPLATE_DATABASE = await createTemplateDatabase();
  const previewServer = await preview(viteConfig);
  process.env.PREVIEW_URL = new URL(previewServer.resolvedUrls.local[0]).origin;

  return async function tearDownTestRun() {
    await previewServer.close();
    await dropDatabase(process.env.TEMPLATE_DATABASE);
    await rm(outputDirectory, { recursive: true });
  };
}
