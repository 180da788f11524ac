import { createFakes } from '@/dev/createFakes';
import { createSqlJsFiles } from './sqlJsFiles';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** The services of one phone. Without `environment.fetch`, every request fails as if offline. */
export function createTestFakes(environment = {}) {
  return createFakes({
    apiUrl: 'http://api.invalid',
    appHost: {
      version: '1.0.0',
      regionCode: 'IE',
      getTimeZone: () => 'Europe/London',
      hideSplashScreen: () => undefined,
    },
    databaseFiles: createSqlJsFiles(),
    fetch: () => Promise.reject(new TypeError('no network in this test')),
    storage: createMemoryStorage(),
    ...environment,
  });
}
