import { buildRounds } from '@/lib/domain/timer/roundSetup';
import { TEST_NOW_MS } from '../../helpers/records';
import { listRecords, openTestRuntime, waitForState } from '../../helpers/testRuntime';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));

async function startTimer({ preparationSec = 0, ...setup } = {}) {
  const runtime = await openTestRuntime();
  const plan = {
    type: 'bag',
    rounds: buildRounds({ roundCount: 3, workSec: 180, restSec: 60, ...setup }),
    preparationSec,
    templateId: null,
  };
  await runtime.timerStore.getState().startTimer(plan);
  return { ...runtime, plan, timer: runtime.timerStore.getState() };
}

const runTicks = (durationSec) => jest.advanceTimersByTimeAsync(durationSec * 1000);
const listCues = (fakes) => fakes.cuePlayer.controls.getState().playedCues;

describe('timer store', () => {
  it('plays every cue of a session in order', async () => {
    const { fakes } = await startTimer({ roundCount: 2, preparationSec: 10 });

    await runTicks(430);

    expect(listCues(fakes)).toEqual([
      'round_start',
      'warning',
      'round_end',
      'round_start',
      'warning',
      'final_bell',
    ]);
  });

  it('rings one bell per boundary when there is no rest', async () => {
    const { fakes } = await startTimer({ workSec: 30, restSec: 0 });

    await runTicks(90);

    expect(listCues(fakes).filter((cue) => cue !== 'warning')).toEqual([
      'round_start',
      'round_start',
      'round_start',
      'final_bell',
    ]);
  });

  it('is in round 2 with 2:30 left after no ticks from 0:10 to 4:30', async () => {
    const { fakes, timer, timerStore } = await startTimer();
    await runTicks(10);

    fakes.clock.advanceTime(260_000);
    timer.processTick();

    expect(timerStore.getState().state).toMatchObject({
      phase: { kind: 'work', roundIndex: 1 },
      phaseRemainingSec: 150,
    });
  });

  it('does not play the bells that a suspension missed', async () => {
    const { fakes, timer } = await startTimer();

    fakes.clock.advanceTime(270_000);
    timer.processTick();

    expect(listCues(fakes)).toEqual(['round_start']);
  });

  it('saves 6 × 3:00 as 1,380 s, without the preparation and pauses', async () => {
    const runtime = await startTimer({ roundCount: 6, preparationSec: 10 });
    await runTicks(100);
    await runtime.timer.pauseTimer();
    await runTicks(500);
    await runtime.timer.resumeTimer();

    await runTicks(1290);

    expect(await listRecords(runtime, 'session')).toMatchObject([
      { durationSec: 1380, source: 'timer' },
    ]);
  });

  it('saves one session ending at the final bell when reopened an hour after being killed', async () => {
    const killed = await startTimer();
    await runTicks(250);
    await killed.close();
    await runTicks(3600);

    const reopened = await openTestRuntime(killed.fakes);
    await waitForState(reopened.timerStore, (status) => status.savedSessionId);

    expect(await listRecords(reopened, 'session')).toMatchObject([
      { startAt: '2027-01-12T08:00:00.000Z', durationSec: 660, rounds: [{}, {}, {}] },
    ]);
  });

  it('runs round 1 unpaused after start, pause, stop, start', async () => {
    const { timer, timerStore, plan } = await startTimer();
    await timer.pauseTimer();
    await timer.discardRun();

    await timer.startTimer(plan);

    expect(timerStore.getState().state).toMatchObject({
      isPaused: false,
      phase: { roundIndex: 0 },
    });
  });

  it('saves the rounds done when stopped early', async () => {
    const runtime = await startTimer();
    await runTicks(300);

    await runtime.timer.saveRun();

    expect(await listRecords(runtime, 'session')).toMatchObject([
      {
        rounds: [
          { workSec: 180, restSec: 60 },
          { workSec: 60, restSec: 0 },
        ],
      },
    ]);
  });

  it('starts the rest when a round is skipped', async () => {
    const { timer, timerStore } = await startTimer();
    await runTicks(40);

    await timer.skipPhase();

    expect(timerStore.getState().state).toMatchObject({
      phase: { kind: 'rest' },
      phaseRemainingSec: 60,
    });
  });

  it('keeps the rounds for a retry when the save at the final bell fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const runtime = await startTimer();
    runtime.fakes.databaseFiles.controls.setState({ isDiskFull: true });
    await runTicks(700);
    runtime.fakes.databaseFiles.controls.setState({ isDiskFull: false });

    await runtime.timer.saveRun();

    expect(await listRecords(runtime, 'session')).toMatchObject([{ durationSec: 660 }]);
  });
});
