import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getItemAsync } from 'expo-secure-store';
import { databaseFiles } from '@/lib/adapters/core/databaseFiles';
import { openDatabase } from '@/lib/db/openDatabase';
import { createRecordRepository } from '@/lib/db/records';
import { logError } from '@/lib/logError';
import { AUTH_STORAGE_KEY } from '@/lib/stores/authStore';
import { createTestProfile, TEST_USER_ID } from '../helpers/records';

// jest-expo stands in for Expo's native modules. These libraries need their own stand-ins.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-sqlite', () => jest.requireActual('../helpers/libraryMocks').createSqliteMock());
jest.mock('expo-sqlite/kv-store', () => ({ Storage: { getItem: async () => null } }));
jest.mock('expo-audio', () => jest.requireActual('../helpers/libraryMocks').audioMock);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('../helpers/libraryMocks').notificationsMock,
);
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: { abort: jest.fn() } }));
jest.mock('expo-widgets', () => ({ createLiveActivity: () => ({ getInstances: () => [] }) }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock(
  '@kingstinct/react-native-healthkit',
  () => jest.requireActual('../helpers/libraryMocks').healthKitMock,
);
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-health-connect', () =>
  jest.requireActual('../helpers/libraryMocks').createHealthConnectMock(),
);
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('@/lib/logError');

const COLD_TRANSFORM_TIMEOUT_MS = 400_000;
const TAB_HEADINGS = {
  Timer: 'Timer',
  Run: 'Roadwork',
  Nutrition: 'Nutrition',
  Camp: 'Camp',
  History: 'History',
};

async function storeSignedInUser() {
  const user = { id: TEST_USER_ID, email: 'alex@example.com', tier: 'free', subscription: null };
  const session = JSON.stringify({ sessionToken: 'token', user, issuedAtMs: Date.now() });
  getItemAsync.mockImplementation(async (key) => (key === AUTH_STORAGE_KEY ? session : null));
  await createRecordRepository(await openDatabase(databaseFiles, TEST_USER_ID), Date).saveRecord(
    'profile',
    createTestProfile(),
  );
}

describe('the production entry', () => {
  it(
    'opens every tab offline with the real adapters, without an error',
    async () => {
      await storeSignedInUser();
      jest.useFakeTimers({ advanceTimers: true });
      process.env.EXPO_PUBLIC_API_URL = 'http://api.invalid';
      globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('offline'));

      jest.requireActual('@/index');
      const Root = registerRootComponent.mock.calls[0][0];
      render(<Root />);
      for (const [name, heading] of Object.entries(TAB_HEADINGS)) {
        fireEvent.press(await screen.findByRole('tab', { name }));
        await screen.findByRole('heading', { name: heading });
      }
      await act(() => jest.advanceTimersByTimeAsync(1000));

      expect(logError).not.toHaveBeenCalled();
    },
    COLD_TRANSFORM_TIMEOUT_MS,
  );
});
