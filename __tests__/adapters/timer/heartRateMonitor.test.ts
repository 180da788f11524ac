import { AppState, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { hasBluetoothPermissions } from '@/lib/adapters/timer/bluetoothPermissions';
import { createHeartRateMonitor } from '@/lib/adapters/timer/heartRateMonitor';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.mock('@/lib/adapters/timer/bluetoothPermissions');

const getUuid = (shortId) => `0000${shortId}-0000-1000-8000-00805f9b34fb`;
const createSubscription = () => ({ remove: jest.fn() });
const manager = {
  cancelDeviceConnection: jest.fn(),
  connectToDevice: jest.fn(),
  connectedDevices: jest.fn(async () => []),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
  monitorCharacteristicForDevice: jest.fn(createSubscription),
  onDeviceDisconnected: jest.fn(createSubscription),
  onStateChange: jest.fn(createSubscription),
  readCharacteristicForDevice: jest.fn(async () => ({ value: btoa('\x50') })),
  servicesForDevice: jest.fn(),
  startDeviceScan: jest.fn(async () => undefined),
  stopDeviceScan: jest.fn(async () => undefined),
};
const listener = { onPacket: jest.fn(), onDisconnect: jest.fn() };
const emitEvent = (method, ...args) =>
  manager[method].mock.lastCall.find((argument) => typeof argument === 'function')(...args);
let monitor;

beforeEach(() => {
  BleManager.mockImplementation(() => manager);
  hasBluetoothPermissions.mockResolvedValue(true);
  AppState.currentState = 'active';
  monitor = createHeartRateMonitor();
});

describe('heartRateMonitor', () => {
  it('creates no manager, and so no iOS prompt, before its first use', () => {
    expect(BleManager).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
  ])('waits past Unknown and reports %s as %s', async (state, expected) => {
    const result = monitor.getBluetoothState();
    await new Promise(setImmediate);

    emitEvent('onStateChange', 'Unknown');
    emitEvent('onStateChange', state);

    expect(await result).toBe(expected);
  });

  it('reports a missing permission as denied', async () => {
    hasBluetoothPermissions.mockResolvedValue(false);

    expect(await monitor.getBluetoothState()).toBe('denied');
  });

  it('scans for the heart-rate service', () => {
    const onStrap = jest.fn();
    monitor.startScan(onStrap, jest.fn());

    emitEvent('startDeviceScan', null, { id: 'strap', name: null, localName: 'H10' });

    expect(manager.startDeviceScan.mock.lastCall[0]).toEqual([getUuid('180d')]);
    expect(onStrap).toHaveBeenCalledWith({ id: 'strap', name: 'H10' });
  });

  it('stops a scan', () => {
    monitor.startScan(jest.fn(), jest.fn())();

    expect(manager.stopDeviceScan).toHaveBeenCalled();
  });

  it('decodes each value of the measurement characteristic', async () => {
    await monitor.connectStrap('strap', listener);

    emitEvent('monitorCharacteristicForDevice', null, { value: 'ALQ=' });

    expect(manager.monitorCharacteristicForDevice.mock.lastCall[2]).toBe(getUuid('2a37'));
    expect(listener.onPacket).toHaveBeenCalledWith(Uint8Array.of(0, 180));
  });

  it('times out a foreground connection after 5 s', async () => {
    await monitor.connectStrap('strap', listener);

    expect(manager.connectToDevice).toHaveBeenCalledWith('strap', { timeout: 5000 });
  });

  it('leaves a background connection pending only on iOS', async () => {
    AppState.currentState = 'background';

    await monitor.connectStrap('strap', listener);

    expect(manager.connectToDevice.mock.lastCall[1]).toEqual(
      Platform.select({ ios: {}, android: { timeout: 5000 } }),
    );
  });

  it('reports a drop-out once', async () => {
    await monitor.connectStrap('strap', listener);

    emitEvent('monitorCharacteristicForDevice', new Error('disconnected'), null);
    emitEvent('onDeviceDisconnected');

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('closes the connection when discovery fails', async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValueOnce(
      new Error('discovery failed'),
    );

    await expect(monitor.connectStrap('strap', listener)).rejects.toThrow('discovery failed');

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('strap');
  });

  it.each([
    ['180f', 80],
    ['180d', null],
  ])('with only service %s reads the battery as %s', async (shortId, expected) => {
    manager.servicesForDevice.mockResolvedValue([{ uuid: getUuid(shortId) }]);

    expect(await monitor.readBatteryPercent('strap')).toBe(expected);
  });
});
