const path = require('node:path');

/** Builds the preview for production and serves it on a free loopback port. Resolves with `{url, stop}`. */
async function startBuiltPreview(outputDirectory) {
  const { build, preview } = await import('vite');
  const viteConfig = {
    configFile: path.join(__dirname, '../vite.config.mjs'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(viteConfig);
  const server = await preview(viteConfig);
  return {
    url: new URL(server.resolvedUrls.local[0]).origin,
    stop: () => server.close(),
  };
}

module.exports = { startBuiltPreview };
