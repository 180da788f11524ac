import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { location } from '@/lib/adapters/roadwork/location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const [taskName, runTask] = defineTask.mock.calls[0];
const createPosition = (timestamp, accuracy = 5) => ({
  timestamp,
  coords: { latitude: 53, longitude: -1, accuracy },
});

function collectFixes() {
  const fixes = [];
  const unsubscribe = location.subscribeToUpdates(async (batch) => void fixes.push(...batch));
  return { fixes, unsubscribe };
}

beforeEach(() => {
  AppState.currentState = 'active';
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('location access', () => {
  it.each([
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('maps %j to %s', async (response, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getAccess()).toBe(expected);
  });

  it('is off when location services are disabled', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.requestAccess()).toBe('off');
  });
});

describe('location updates', () => {
  it('starts at full accuracy, in a foreground service, without automatic pauses', async () => {
    await location.startUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.any(Object),
      }),
    );
  });

  it('does not restart running updates from the background', async () => {
    AppState.currentState = 'background';
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await location.startUpdates();

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with hasStarted %s, stops the task %s times', async (hasStarted, expected) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await location.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expected);
  });

  it('delivers the valid fixes of a batch in time order', async () => {
    const { fixes, unsubscribe } = collectFixes();

    await runTask({
      data: { locations: [createPosition(3), createPosition(2, -1), createPosition(1)] },
    });
    unsubscribe();

    expect(fixes.map(({ measuredAtMs }) => measuredAtMs)).toEqual([1, 3]);
  });

  it('buffers fixes until a listener subscribes', async () => {
    await runTask({ data: { locations: [createPosition(1)] } });

    const { fixes, unsubscribe } = collectFixes();
    unsubscribe();

    expect(fixes).toEqual([{ lat: 53, lon: -1, accuracyM: 5, measuredAtMs: 1 }]);
  });

  it('removes a watch that is cancelled before it starts', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    location.watchFixes(jest.fn())();
    await new Promise((resolve) => setTimeout(resolve));

    expect(remove).toHaveBeenCalled();
  });
});
