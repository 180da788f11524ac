import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { createDeviceScreen } from '@/lib/adapters/timer/deviceScreen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { DEFAULT: 'DEFAULT', PORTRAIT_UP: 'PORTRAIT_UP', LANDSCAPE: 'LANDSCAPE' },
  lockAsync: jest.fn(async () => undefined),
}));

function createScreen(width) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 1000 });
  return createDeviceScreen();
}

describe('deviceScreen', () => {
  it.each([
    [599, 'PORTRAIT_UP'],
    [600, 'DEFAULT'],
  ])('starts a screen %i wide in %s', (width, expected) => {
    createScreen(width);

    expect(lockAsync).toHaveBeenLastCalledWith(expected);
  });

  it.each([
    ['landscape', 'LANDSCAPE'],
    ['any', 'DEFAULT'],
  ])('sets %s on a phone with %s', async (orientation, expected) => {
    await createScreen(390).setOrientation(orientation);

    expect(lockAsync).toHaveBeenLastCalledWith(expected);
  });

  it.each([
    [true, activateKeepAwakeAsync],
    [false, deactivateKeepAwake],
  ])('sets keep-awake to %s under its own tag', async (isAwake, expectedCall) => {
    await createScreen(390).setKeepAwake(isAwake);

    expect(expectedCall).toHaveBeenCalledWith('activity');
  });
});
