import { createSqlJsFiles } from './sqlJsFiles';

/** The part of expo-sqlite that the adapter calls, on sql.js. */
export function createSqliteMock() {
  const files = createSqlJsFiles();
  return {
    async openDatabaseAsync(fileName) {
      const { executeScript, executeQuery, close } = await files.openDatabase(fileName);
      return {
        execAsync: executeScript,
        closeAsync: close,
        prepareAsync: async (sql) => ({
          executeForRawResultAsync: async (params) => ({
            getAllAsync: () => executeQuery(sql, params),
          }),
          finalizeAsync: jest.fn(),
        }),
      };
    },
  };
}

export const audioMock = { createAudioPlayer: () => ({ pause: jest.fn() }) };

export const notificationsMock = {
  PermissionStatus: { DENIED: 'denied' },
  setNotificationHandler: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true, status: 'undetermined' }),
  getAllScheduledNotificationsAsync: async () => [],
};

export const healthKitMock = { CategoryValueSleepAnalysis: {}, isHealthDataAvailable: () => false };

export function createHealthConnectMock() {
  const constants = jest.requireActual('react-native-health-connect/lib/commonjs/constants');
  return {
    ...constants,
    getSdkStatus: async () => constants.SdkAvailabilityStatus.SDK_UNAVAILABLE,
  };
}
