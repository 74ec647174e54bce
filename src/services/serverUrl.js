import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_PORT = 8000;

function getMetroHost() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return scriptURL?.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
}

/**
 * Returns `configuredUrl`, or the API on the computer that runs Metro.
 * metro.config.js refuses a release bundle without `configuredUrl`.
 */
export function resolveServerUrl(configuredUrl) {
  return configuredUrl
    ? configuredUrl.replace(/\/+$/, '')
    : `http://${getMetroHost()}:${DEVELOPMENT_PORT}`;
}
