import { heartRateSamples } from '@/lib/db/schema/timer';
import { listGaps } from '@/lib/domain/heart-rate/series';
import { TEST_NOW_MS } from '../../helpers/records';
import { listRecords, openTestRuntime } from '../../helpers/testRuntime';
import { openStrapRuntime, runSeconds, sendReadings, startTestTimer } from '../../helpers/timer';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));

async function startTimer(setup) {
  return startTestTimer({ roundCount: 2, workSec: 60, ...setup }, await openStrapRuntime());
}

const readSession = async (runtime) => (await listRecords(runtime, 'session'))[0];
const readSeries = async (runtime) =>
  (await listRecords(runtime, 'heart_rate_series'))[0].bpmBySecond;

describe('a timer session with a strap', () => {
  it('stores the figures of each round, without the preparation', async () => {
    const runtime = await startTimer({ preparationSec: 10 });

    await sendReadings(runtime, 199, 10);
    await sendReadings(runtime, 150, 30);
    await sendReadings(runtime, 170, 31);
    await sendReadings(runtime, 130, 119);

    expect((await readSession(runtime)).rounds).toMatchObject([
      { avgHr: 160, peakHr: 170, recoveryBpm: 40 },
      { avgHr: 130, peakHr: 130, recoveryBpm: null },
    ]);
  });

  it('stores the maxHr that it was recorded with', async () => {
    const runtime = await startTimer();

    await sendReadings(runtime, 150, 180);

    expect(await readSession(runtime)).toMatchObject({ avgHr: 150, peakHr: 150, maxHr: 200 });
  });

  it('has no recovery for a rest under 60 s', async () => {
    const runtime = await startTimer({ restSec: 59 });

    await sendReadings(runtime, 150, 180);

    expect((await readSession(runtime)).rounds[0].recoveryBpm).toBeNull();
  });

  it('has no recovery for a rest that was paused', async () => {
    const runtime = await startTimer();
    await sendReadings(runtime, 170, 70);

    await runtime.timer.pauseTimer();
    await sendReadings(runtime, 90, 120);
    await runtime.timer.resumeTimer();
    await runSeconds(110);

    expect((await readSession(runtime)).rounds[0].recoveryBpm).toBeNull();
  });

  it('records nothing during a pause', async () => {
    const runtime = await startTimer();

    await runtime.timer.pauseTimer();
    await sendReadings(runtime, 190, 30);
    await runtime.timer.resumeTimer();
    await sendReadings(runtime, 150, 180);

    expect(await readSeries(runtime)).toEqual(Array(180).fill(150));
  });

  it('omits the rest of a round that was skipped at once', async () => {
    const runtime = await startTimer();

    await runtime.timer.skipPhase();
    await sendReadings(runtime, 100, 60);
    await sendReadings(runtime, 160, 60);

    expect(await readSeries(runtime)).toEqual(Array(60).fill(160));
  });

  it('records from the connection when the strap connects 60 s into round 1', async () => {
    const runtime = await startTimer({ roundCount: 1, workSec: 180 });
    runtime.fakes.heartRateMonitor.controls.setState({ isInRange: false });
    await runSeconds(59);

    runtime.fakes.heartRateMonitor.controls.setState({ isInRange: true });
    await runSeconds(121);

    expect(listGaps(await readSeries(runtime))).toEqual([{ startSec: 0, endSec: 60 }]);
  });

  it('resumes recording after the strap refused connections for 10 minutes', async () => {
    const runtime = await startTimer({ roundCount: 4, workSec: 180 });
    await runSeconds(60);

    runtime.fakes.heartRateMonitor.controls.setState({ isInRange: false });
    await runSeconds(599);
    runtime.fakes.heartRateMonitor.controls.setState({ isInRange: true });
    await runSeconds(241);

    expect(listGaps(await readSeries(runtime))).toEqual([{ startSec: 60, endSec: 661 }]);
  });

  it('resumes recording after the disk was full', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const runtime = await startTimer();

    runtime.fakes.databaseFiles.controls.setState({ isDiskFull: true });
    await runSeconds(20);
    runtime.fakes.databaseFiles.controls.setState({ isDiskFull: false });
    await runSeconds(160);

    expect(listGaps(await readSeries(runtime))).toEqual([{ startSec: 0, endSec: 20 }]);
  });

  it('keeps the samples of a process that was killed', async () => {
    const killed = await startTimer();
    await sendReadings(killed, 165, 30);
    await killed.close();
    await runSeconds(3600);

    const reopened = await openTestRuntime(killed.fakes);

    expect((await readSession(reopened)).avgHr).toBe(165);
  });

  it.each(['saveRun', 'discardRun'])('leaves no samples after %s', async (action) => {
    const runtime = await startTimer();
    await sendReadings(runtime, 150, 30);

    await runtime.timer[action]();

    expect(await runtime.database.read((db) => db.$count(heartRateSamples))).toBe(0);
  });
});

describe('the round peak', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await startTimer();
    await sendReadings(runtime, 170, 60);
    await sendReadings(runtime, 185, 30);
  });

  it('covers work only and stays during the rest', () => {
    expect(runtime.roundPeakStore.getState().peakBpm).toBe(170);
  });

  it('starts again in the next round', async () => {
    await sendReadings(runtime, 140, 31);

    expect(runtime.roundPeakStore.getState().peakBpm).toBe(140);
  });

  it('is restored after a relaunch', async () => {
    await runtime.close();

    const reopened = await openTestRuntime(runtime.fakes);

    expect(reopened.roundPeakStore.getState().peakBpm).toBe(170);
  });
});
