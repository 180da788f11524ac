import { TEST_NOW_MS } from '../../helpers/records';
import { openTestRuntime } from '../../helpers/testRuntime';
import { openStrapRuntime, runSeconds, sendReadings } from '../../helpers/timer';

let runtime;
let monitor;

const getStatus = () => runtime.strapStore.getState();

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
  runtime = await openStrapRuntime();
  monitor = runtime.fakes.heartRateMonitor;
  await sendReadings(runtime, 80, 10);
  monitor.controls.setState({ attemptCount: 0 });
});

describe('strap store', () => {
  it('reads the battery after connecting', () => {
    expect(getStatus()).toMatchObject({ connectionState: 'connected', batteryPercent: 80 });
  });

  it.each([
    [4, 80],
    [5, undefined],
  ])('after %i s without a reading shows %s', async (durationSec, expected) => {
    await sendReadings(runtime, null, durationSec);

    expect(getStatus().reading?.bpm).toBe(expected);
  });

  it('reports each reading once', async () => {
    const listener = jest.fn();
    getStatus().subscribeToReadings(listener);

    await sendReadings(runtime, 80, 3);
    await sendReadings(runtime, null, 10);

    expect(listener).toHaveBeenCalledTimes(3);
  });

  it('retries every 5 s while the strap refuses connections', async () => {
    monitor.controls.setState({ isInRange: false });

    await runSeconds(599);

    expect(monitor.controls.getState().attemptCount).toBe(120);
  });

  it('starts no attempt while one is pending', async () => {
    const connectStrap = jest
      .spyOn(monitor, 'connectStrap')
      .mockReturnValue(new Promise(() => undefined));
    monitor.controls.setState({ isInRange: false });

    await runSeconds(600);

    expect(connectStrap).toHaveBeenCalledTimes(1);
  });

  it.each(['off', 'denied'])('reports that Bluetooth is %s', async (bluetoothState) => {
    monitor.controls.setState({ bluetoothState });

    await runSeconds(5);

    expect(getStatus().connectionState).toBe(bluetoothState);
  });

  it('reconnects after a relaunch', async () => {
    await runtime.close();

    runtime = await openTestRuntime(runtime.fakes);
    await runSeconds(1);

    expect(getStatus().reading.bpm).toBe(80);
  });

  it('makes no attempt after the strap is forgotten', async () => {
    await getStatus().forgetStrap();

    await runSeconds(60);

    expect(monitor.controls.getState().attemptCount).toBe(0);
  });

  it.each([
    [599, true],
    [601, false],
  ])('%i s after a drop-out, has a background notice: %s', async (durationSec, expected) => {
    monitor.controls.setState({ isInRange: false });

    await runSeconds(durationSec);

    expect(runtime.fakes.lockScreen.controls.getState().hasStrapNotice).toBe(expected);
  });
});
