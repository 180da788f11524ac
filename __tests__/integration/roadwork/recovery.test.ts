import { TEST_NOW_MS } from '../../helpers/records';
import { openRecorder, startTestRecording } from '../../helpers/testRecording';
import { listRecords } from '../../helpers/testRuntime';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));

describe('process death at 2 km', () => {
  async function relaunchAppAfter(gapSec, { isPhoneLocked = false, ...options } = {}) {
    const killed = await startTestRecording(options);
    await killed.advanceTime(500);
    await killed.close();
    await killed.advanceTime(gapSec);
    // The system keeps the updates of a killed process registered.
    await killed.fakes.location.startUpdates();
    killed.fakes.appHost.controls.setState({ isPhoneLocked });
    return openRecorder(killed.fakes);
  }

  it.each([
    [30, false, true],
    [900, true, false],
    [901, true, true],
  ])(
    'after %s s with isPhoneLocked %s, isInterrupted is %s',
    async (gapSec, isPhoneLocked, expected) => {
      const recorder = await relaunchAppAfter(gapSec, { isPhoneLocked });

      expect(recorder.getState().recording.isInterrupted).toBe(expected);
    },
  );

  it('saves one session with its points, ending at the last one', async () => {
    const recorder = await relaunchAppAfter(3600);

    await recorder.saveSession();

    expect(await listRecords(recorder, 'session')).toMatchObject([
      { durationSec: 500, distanceM: expect.closeTo(2000, 0) },
    ]);
    expect((await listRecords(recorder, 'route'))[0].segments[0]).toHaveLength(501);
  });

  it('resumes into the same session', async () => {
    const recorder = await relaunchAppAfter(300);

    await recorder.getState().resumeRecording();
    await recorder.advanceTime(100);

    expect(await recorder.saveSession()).toMatchObject({
      durationSec: 600,
      distanceM: expect.closeTo(2400, 0),
    });
  });

  it('stops the updates that the killed process left running', async () => {
    const recorder = await relaunchAppAfter(3600, { isPhoneLocked: true });

    await recorder.advanceTime(1);

    expect(await recorder.fakes.location.hasStartedUpdates()).toBe(false);
  });

  it('keeps timing a run that has no location', async () => {
    const recorder = await relaunchAppAfter(300, { access: 'denied' });

    expect(recorder.getState().metrics).toMatchObject({ state: 'recording', movingSec: 800 });
  });
});

describe('full storage', () => {
  async function recordWithFullDisk() {
    jest.spyOn(console, 'error').mockImplementation();
    const recorder = await startTestRecording();
    recorder.fakes.databaseFiles.controls.setState({ isDiskFull: true });
    await recorder.advanceTime(50);
    return recorder;
  }

  it('reports the failed writes', async () => {
    expect((await recordWithFullDisk()).getState().hasWriteFailed).toBe(true);
  });

  it('stores the missed points once there is space', async () => {
    const killed = await recordWithFullDisk();

    killed.fakes.databaseFiles.controls.setState({ isDiskFull: false });
    await killed.advanceTime(50);
    await killed.close();

    expect((await openRecorder(killed.fakes)).getState().metrics.distanceM).toBeCloseTo(400, 0);
  });

  it('keeps the recording after a failed save', async () => {
    const recorder = await recordWithFullDisk();
    await expect(recorder.saveSession()).rejects.toThrow();

    recorder.fakes.databaseFiles.controls.setState({ isDiskFull: false });

    expect(await recorder.saveSession()).toMatchObject({ distanceM: expect.closeTo(200, 0) });
  });
});

describe('a device clock that is set back by an hour', () => {
  it('does not interrupt the recording', async () => {
    const recorder = await startTestRecording({ isIndoor: true });
    await recorder.advanceTime(100);

    recorder.fakes.clock.advanceTime(-3_600_000);
    recorder.getState().processTick();
    await recorder.advanceTime(50);

    expect(await recorder.saveSession()).toMatchObject({ durationSec: 150 });
  });
});
