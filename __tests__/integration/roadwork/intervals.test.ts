import { TEST_NOW_MS } from '../../helpers/records';
import { startTestRecording } from '../../helpers/testRecording';

const INTERVAL_SETUP = {
  warmUpSec: 60,
  repeatCount: 2,
  effort: { unit: 'm', amount: 200 },
  recovery: { unit: 'sec', amount: 20 },
  coolDownSec: 0,
};

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));

const startIntervals = (fields = {}, options = {}) =>
  startTestRecording({ intervalSetup: { ...INTERVAL_SETUP, ...fields }, ...options });
const listCues = ({ fakes }) => fakes.cuePlayer.controls.getState().playedCues;

describe('interval roadwork', () => {
  it('plays each cue while the phone is locked', async () => {
    const recorder = await startIntervals();
    recorder.fakes.appHost.controls.setState({ isPhoneLocked: true });

    await recorder.advanceTime(200);

    expect(listCues(recorder)).toEqual([
      'warning',
      'round_start',
      'round_end',
      'round_start',
      'final_bell',
    ]);
  });

  it('plays the final bell before it stops the audio session', async () => {
    const recorder = await startIntervals();
    let lastCueAtStop;
    jest.spyOn(recorder.fakes.cuePlayer, 'stopAudioSession').mockImplementation(() => {
      lastCueAtStop = listCues(recorder).at(-1);
    });

    await recorder.advanceTime(200);

    expect(lastCueAtStop).toBe('final_bell');
  });

  it('saves a result for each step, interpolated at its boundary', async () => {
    const recorder = await startIntervals();
    await recorder.advanceTime(230, { speedMps: 3 });

    const { intervals } = await recorder.saveSession();

    expect(
      intervals.map(
        ({ kind, durationSec, distanceM }) =>
          `${kind} ${durationSec.toFixed(1)} s ${distanceM.toFixed(0)} m`,
      ),
    ).toEqual([
      'warm_up 60.0 s 180 m',
      'effort 66.7 s 200 m',
      'recovery 20.0 s 60 m',
      'effort 66.7 s 200 m',
    ]);
  });

  it('runs a timed step through an auto-pause', async () => {
    const recorder = await startIntervals();

    await recorder.advanceTime(61, { speedMps: 0 });

    expect(recorder.getState().intervalProgress.step.kind).toBe('effort');
  });

  it('holds a timed step during a manual pause', async () => {
    const recorder = await startIntervals();
    await recorder.advanceTime(20);

    await recorder.getState().pauseRecording();
    await recorder.advanceTime(300);
    await recorder.getState().resumeRecording();

    expect(recorder.getState().intervalProgress.remainingAmount).toBe(40);
  });

  it('announces only the current step after a suspension', async () => {
    const recorder = await startIntervals({ effort: { unit: 'sec', amount: 30 } });

    recorder.fakes.clock.advanceTime(95_000);
    recorder.getState().processTick();

    expect(listCues(recorder)).toEqual(['round_end']);
  });

  it('ends a distance step by a skip when there is no location', async () => {
    const recorder = await startIntervals({ warmUpSec: 0 }, { access: 'denied' });
    await recorder.advanceTime(42);

    await recorder.getState().skipIntervalStep();
    await recorder.advanceTime(5);

    expect((await recorder.saveSession()).intervals).toMatchObject([
      { kind: 'effort', durationSec: 42, distanceM: null },
      { kind: 'recovery', durationSec: 5 },
    ]);
  });

  it.each([
    [100, true],
    [200, false],
  ])('after %s s, isSessionActive of the cue player is %s', async (durationSec, expected) => {
    const recorder = await startIntervals();

    await recorder.advanceTime(durationSec);

    expect(recorder.fakes.cuePlayer.controls.getState().isSessionActive).toBe(expected);
  });
});
