import { render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { AppRuntimeContext } from '@/hooks/runtime/useRuntime';
import { startAppRuntime } from '@/lib/stores/appRuntime';
import { AUTH_STORAGE_KEY } from '@/lib/stores/authStore';
import { createTestProfile, TEST_USER_ID } from './records';
import { createTestFakes } from './testFakes';
import { waitForState } from './testRuntime';

const openRuntimes = [];

afterEach(() => Promise.all(openRuntimes.splice(0).map((runtime) => runtime.close())));

/** Renders the whole app, signed in and offline, under a native Jest preset. */
export async function renderApp({ fakes = createTestFakes(), tier = 'free' } = {}) {
  const user = { id: TEST_USER_ID, email: 'alex@example.com', tier, subscription: null };
  await fakes.tokenStorage.setItem(
    AUTH_STORAGE_KEY,
    JSON.stringify({ sessionToken: 'token', user, issuedAtMs: Date.now() }),
  );
  const appRuntime = startAppRuntime(fakes);
  const { runtime } = await waitForState(appRuntime.userStore, (status) => status.runtime);
  openRuntimes.push(runtime);
  await runtime.records.saveRecord('profile', createTestProfile());
  render(
    <AppRuntimeContext value={appRuntime}>
      <App />
    </AppRuntimeContext>,
  );
  await screen.findByRole('tab', { name: 'Today' });
  return { ...runtime, fakes };
}
