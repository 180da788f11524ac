import { PermissionsAndroid, Platform } from 'react-native';
import { requestBluetoothPermissions } from '@/lib/adapters/timer/bluetoothPermissions';

describe('requestBluetoothPermissions', () => {
  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('on API %i requests %j', async (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

    await requestBluetoothPermissions();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expected);
  });
});
