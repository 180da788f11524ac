import { AppState, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager, type Device, State } from 'react-native-ble-plx';
import { RECONNECT_INTERVAL_MS } from '@/lib/domain/heart-rate/strapTiming';
import { logError } from '@/lib/logError';
import type { BluetoothState, HeartRateMonitor, StrapListener } from '@/types/services/timer';
import { hasBluetoothPermissions, requestBluetoothPermissions } from './bluetoothPermissions';

const HEART_RATE_SERVICE = '0000180d-0000-1000-8000-00805f9b34fb';
const HEART_RATE_MEASUREMENT = '00002a37-0000-1000-8000-00805f9b34fb';
const BATTERY_SERVICE = '0000180f-0000-1000-8000-00805f9b34fb';
const BATTERY_LEVEL = '00002a19-0000-1000-8000-00805f9b34fb';

/** Omits the transient states. */
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

export function createHeartRateMonitor(): HeartRateMonitor {
  let manager: BleManager | undefined;

  /** iOS asks for permission on creation. With a paired strap the first call is at launch, as restoration requires. */
  function getManager(): BleManager {
    manager ??= new BleManager({
      restoreStateIdentifier: 'roundbook-strap',
      // The library enables restoration only with a callback. connectStrap adopts the restored connection.
      restoreStateFunction: () => undefined,
    });
    return manager;
  }

  return {
    requestPermission: requestBluetoothPermissions,
    getBluetoothState: async () =>
      (await hasBluetoothPermissions()) ? waitForStableState(getManager()) : 'denied',
    startScan(onStrap, onError) {
      const reportDevice = ({ id, name, localName }: Device): void =>
        onStrap({ id, name: localName ?? name });
      // A strap that another app has connected no longer advertises.
      getManager()
        .connectedDevices([HEART_RATE_SERVICE])
        .then((devices) => devices.forEach(reportDevice), logError);
      getManager()
        .startDeviceScan([HEART_RATE_SERVICE], null, (error, device) =>
          device ? reportDevice(device) : onError(error),
        )
        .catch(onError);
      return () => void getManager().stopDeviceScan().catch(logError);
    },
    async connectStrap(strapId, listener) {
      // iOS wakes a suspended app when a pending connection completes, so that one has no timeout.
      const staysPending = Platform.OS === 'ios' && AppState.currentState !== 'active';
      await getManager().connectToDevice(
        strapId,
        staysPending ? {} : { timeout: RECONNECT_INTERVAL_MS },
      );
      try {
        await getManager().discoverAllServicesAndCharacteristicsForDevice(strapId);
      } catch (error) {
        await cancelConnection(getManager(), strapId);
        throw error;
      }
      monitorMeasurements(getManager(), strapId, listener);
    },
    disconnectStrap: (strapId) => cancelConnection(getManager(), strapId),
    async readBatteryPercent(strapId) {
      const services = await getManager().servicesForDevice(strapId);
      if (!services.some(({ uuid }) => uuid === BATTERY_SERVICE)) return null;
      const { value } = await getManager().readCharacteristicForDevice(
        strapId,
        BATTERY_SERVICE,
        BATTERY_LEVEL,
      );
      return decodeBase64(value ?? '')[0] ?? null;
    },
  };
}

function waitForStableState(manager: BleManager): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const bluetoothState = BLUETOOTH_STATES[state];
      if (!bluetoothState) return;
      subscription.remove();
      resolve(bluetoothState);
    }, true);
  });
}

function monitorMeasurements(manager: BleManager, strapId: string, listener: StrapListener): void {
  const subscriptions = [
    manager.onDeviceDisconnected(strapId, endConnection),
    manager.monitorCharacteristicForDevice(
      strapId,
      HEART_RATE_SERVICE,
      HEART_RATE_MEASUREMENT,
      (error, characteristic) => {
        if (error) endConnection();
        else if (characteristic?.value) listener.onPacket(decodeBase64(characteristic.value));
      },
    ),
  ];

  /** A drop-out reaches both subscriptions, and a monitor error can leave the link open. */
  function endConnection(): void {
    if (subscriptions.length === 0) return;
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    cancelConnection(manager, strapId).catch(logError);
    listener.onDisconnect();
  }
}

async function cancelConnection(manager: BleManager, strapId: string): Promise<void> {
  try {
    await manager.cancelDeviceConnection(strapId);
  } catch (error) {
    const isAlreadyClosed =
      error instanceof BleError &&
      [BleErrorCode.DeviceNotConnected, BleErrorCode.OperationCancelled].includes(error.errorCode);
    if (!isAlreadyClosed) throw error;
  }
}

function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}
