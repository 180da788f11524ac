import { createElement } from 'react';
import { registerApp } from '@/app/registerApp';
import { createAppHost } from '@/lib/adapters/core/appHost';
import { databaseFiles } from '@/lib/adapters/core/databaseFiles';
import { createFakes } from './createFakes';
import { DevPanel } from './panel/DevPanel';

const fakes = createFakes({
  // The end-to-end tests store the address of their own server.
  apiUrl:
    localStorage.getItem('roundbook.dev.apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://127.0.0.1:8080',
  appHost: createAppHost(),
  databaseFiles,
  fetch: (url, init) => fetch(url, init),
  storage: localStorage,
});

Object.assign(globalThis, { roundbookFakes: fakes });

registerApp(
  () => fakes,
  ({ children }) => createElement(DevPanel, { fakes }, children),
);
