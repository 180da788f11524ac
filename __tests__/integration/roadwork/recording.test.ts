import { FAKE_STRAP } from '@/dev/timer/heartRateMonitor.fake';
import { decodeRoute } from '@/lib/domain/roadwork/routeRecord';
import { summarizeRoute } from '@/lib/domain/roadwork/summarizeRoute';
import { createTestProfile, TEST_NOW_MS } from '../../helpers/records';
import { createTestFakes } from '../../helpers/testFakes';
import { openRecorder, startTestRecording } from '../../helpers/testRecording';
import { listRecords } from '../../helpers/testRuntime';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));

describe('recording', () => {
  it('saves a GPS session with its mode, distance and moving time', async () => {
    const recorder = await startTestRecording({ mode: 'ride' });
    await recorder.advanceTime(60);
    await recorder.advanceTime(45, { speedMps: 0 });
    await recorder.advanceTime(40, { speedMps: 4 });

    expect(await recorder.saveSession()).toMatchObject({
      type: 'roadwork',
      source: 'gps',
      mode: 'ride',
      durationSec: 100,
      distanceM: expect.closeTo(400, 0),
    });
  });

  it('saves a route that measures the same as the live screen', async () => {
    const recorder = await startTestRecording();
    await recorder.advanceTime(100, { speedMps: 1.3 });
    const expected = recorder.getState().metrics.distanceM;

    await recorder.saveSession();

    const [route] = await listRecords(recorder, 'route');
    expect(summarizeRoute(decodeRoute(route), 'run').distanceM).toBe(expected);
  });

  it('backdates an auto-pause on the live clock', async () => {
    const recorder = await startTestRecording();
    await recorder.advanceTime(60);

    await recorder.advanceTime(15, { speedMps: 0 });

    expect(recorder.getState().metrics).toMatchObject({ state: 'auto_paused', movingSec: 60 });
  });

  it('keeps the clock running while the signal is lost', async () => {
    const recorder = await startTestRecording();
    await recorder.advanceTime(60);

    await recorder.advanceTime(30, { hasSignal: false });

    expect(recorder.getState().metrics).toMatchObject({
      state: 'recording',
      signal: 'searching',
      movingSec: 90,
    });
  });

  it('excludes a manual pause from distance and time', async () => {
    const recorder = await startTestRecording();
    await recorder.advanceTime(50);
    await recorder.getState().pauseRecording();
    await recorder.advanceTime(600, { position: { lat: 53.39, lon: -1.47 } });
    await recorder.getState().resumeRecording();
    await recorder.advanceTime(50);

    expect(await recorder.saveSession()).toMatchObject({
      durationSec: 100,
      distanceM: expect.closeTo(400, 0),
    });
  });

  it('aligns the heart-rate series with the route across a manual pause', async () => {
    const recorder = await startTestRecording();
    await recorder.records.saveRecord('profile', createTestProfile());
    await recorder.strapStore.getState().pairStrap(FAKE_STRAP);
    await recorder.advanceTime(20);
    await recorder.getState().pauseRecording();
    await recorder.advanceTime(20);
    recorder.fakes.heartRateMonitor.controls.setState({ bpm: 160 });
    await recorder.getState().resumeRecording();
    await recorder.advanceTime(20);

    await recorder.saveSession();

    const [{ bpmBySecond }] = await listRecords(recorder, 'heart_rate_series');
    expect([10, 30, 50].map((offsetSec) => bpmBySecond[offsetSec])).toEqual([72, null, 160]);
  });

  it('shows distance and pace on the lock screen', async () => {
    const recorder = await startTestRecording();
    const showActivity = jest.spyOn(recorder.fakes.lockScreen, 'showActivity');

    await recorder.advanceTime(100);

    expect(showActivity).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: 'Run · 0.40 km', detail: '4:10 /km' }),
    );
  });

  it('does not start while a timer is active', async () => {
    const recorder = await openRecorder(createTestFakes());
    recorder.activityStore.setState({ activity: 'timer' });

    await recorder.getState().startRecording({ mode: 'run', isIndoor: false, intervalSetup: null });

    expect(recorder.getState().recording).toBeNull();
  });
});

describe('ending a recording', () => {
  it('stops location updates', async () => {
    const recorder = await startTestRecording();
    await recorder.advanceTime(10);

    await recorder.saveSession();
    await recorder.advanceTime(1);

    expect(await recorder.fakes.location.hasStartedUpdates()).toBe(false);
  });

  it('saves nothing on a discard', async () => {
    const recorder = await startTestRecording();
    await recorder.advanceTime(30);

    await recorder.getState().endRecording('discard');

    expect(await listRecords(recorder, 'session')).toEqual([]);
  });

  it('saves by itself at 24 hours, with a route under 4 MB', async () => {
    const recorder = await startTestRecording();
    await recorder.advanceTime(1);

    recorder.fakes.clock.advanceTime(86_500_000);
    await recorder.advanceTime(1);

    const [route] = await listRecords(recorder, 'route');
    expect(await listRecords(recorder, 'session')).toMatchObject([
      { durationSec: 86_400, distanceM: expect.closeTo(345_600, -3) },
    ]);
    expect(JSON.stringify(route).length).toBeLessThan(4_000_000);
  });
});

describe('without a route', () => {
  it.each([
    { access: 'denied' },
    { access: 'blocked' },
    { access: 'approximate' },
    { access: 'off' },
    { isIndoor: true },
  ])('saves the time, an unknown distance and no route for %j', async (options) => {
    const recorder = await startTestRecording({ mode: 'walk', ...options });
    await recorder.advanceTime(90);

    expect(await recorder.saveSession()).toMatchObject({
      mode: 'walk',
      durationSec: 90,
      distanceM: null,
    });
    expect(await listRecords(recorder, 'route')).toEqual([]);
  });

  it('saves the whole time of a treadmill run that GPS saw as standing still', async () => {
    const recorder = await startTestRecording();
    await recorder.advanceTime(90, { speedMps: 0 });

    expect(await recorder.saveSession()).toMatchObject({ durationSec: 90, distanceM: null });
  });

  it('starts the route when the user returns from granting access', async () => {
    const recorder = await startTestRecording({ access: 'blocked' });
    await recorder.advanceTime(30, { access: 'granted' });

    recorder.fakes.appHost.controls.setState({ isPhoneLocked: false });
    await recorder.advanceTime(25);

    expect(recorder.getState().metrics.distanceM).toBeCloseTo(100, 0);
  });

  it('reports location updates that fail to start', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const recorder = await startTestRecording({ access: 'denied' });
    jest
      .spyOn(recorder.fakes.location, 'startUpdates')
      .mockRejectedValue(new Error('start failed'));

    await recorder.locationStore.getState().requestAccess();

    expect(recorder.locationStore.getState().hasStartFailed).toBe(true);
  });
});
