import { type Permission, PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** iOS has none: it asks when the first BleManager is created. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function requestBluetoothPermissions(): Promise<void> {
  if (!(await hasBluetoothPermissions()))
    await PermissionsAndroid.requestMultiple(listRuntimePermissions());
}

export async function hasBluetoothPermissions(): Promise<boolean> {
  const checks = listRuntimePermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}
