import { startTemporaryServer } from './devServer';
import { findChromium, runScript } from './environment';

// Fails before any test runs when Chromium, Go or MySQL is missing.
void runScript(async () => {
  findChromium();
  const server = await startTemporaryServer({ isSeeded: false });
  await server.stopServer();
});
