import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

export async function requestNotificationPermission(): Promise<void> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await requestPermissionsAsync();
}
