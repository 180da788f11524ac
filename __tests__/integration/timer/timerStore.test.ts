import { TEST_NOW_MS } from '../../helpers/records';
import { listRecords, openTestRuntime, waitForState } from '../../helpers/testRuntime';
import { createTestPlan, runSeconds, startTestTimer } from '../../helpers/timer';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));

const listCues = (fakes) => fakes.cuePlayer.controls.getState().playedCues;

describe('timer store', () => {
  it('plays every cue of a session in order', async () => {
    const { fakes } = await startTestTimer({ roundCount: 2, preparationSec: 10 });

    await runSeconds(430);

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
    const { fakes } = await startTestTimer({ workSec: 30, restSec: 0 });

    await runSeconds(90);

    expect(listCues(fakes).filter((cue) => cue !== 'warning')).toEqual([
      'round_start',
      'round_start',
      'round_start',
      'final_bell',
    ]);
  });

  it('is in round 2 with 2:30 left after no ticks from 0:10 to 4:30', async () => {
    const { fakes, timer, timerStore } = await startTestTimer();
    await runSeconds(10);

    fakes.clock.advanceTime(260_000);
    timer.processTick();

    expect(timerStore.getState().state).toMatchObject({
      phase: { kind: 'work', roundIndex: 1 },
      phaseRemainingSec: 150,
    });
  });

  it('does not play the bells that a suspension missed', async () => {
    const { fakes, timer } = await startTestTimer();

    fakes.clock.advanceTime(270_000);
    timer.processTick();

    expect(listCues(fakes)).toEqual(['round_start']);
  });

  it('saves 6 × 3:00 as 1,380 s, without the preparation and pauses', async () => {
    const runtime = await startTestTimer({ roundCount: 6, preparationSec: 10 });
    await runSeconds(100);
    await runtime.timer.pauseTimer();
    await runSeconds(500);
    await runtime.timer.resumeTimer();

    await runSeconds(1290);

    expect(await listRecords(runtime, 'session')).toMatchObject([
      { durationSec: 1380, source: 'timer' },
    ]);
  });

  it('saves one session ending at the final bell when reopened an hour after being killed', async () => {
    const killed = await startTestTimer();
    await runSeconds(250);
    await killed.close();
    await runSeconds(3600);

    const reopened = await openTestRuntime(killed.fakes);
    await waitForState(reopened.timerStore, (status) => status.savedSessionId);

    expect(await listRecords(reopened, 'session')).toMatchObject([
      { startAt: '2027-01-12T08:00:00.000Z', durationSec: 660, rounds: [{}, {}, {}] },
    ]);
  });

  it('runs round 1 unpaused after start, pause, stop, start', async () => {
    const { timer, timerStore } = await startTestTimer();
    await timer.pauseTimer();
    await timer.discardRun();

    await timer.startTimer(createTestPlan());

    expect(timerStore.getState().state).toMatchObject({
      isPaused: false,
      phase: { roundIndex: 0 },
    });
  });

  it('saves the rounds done when stopped early', async () => {
    const runtime = await startTestTimer();
    await runSeconds(300);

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
    const { timer, timerStore } = await startTestTimer();
    await runSeconds(40);

    await timer.skipPhase();

    expect(timerStore.getState().state).toMatchObject({
      phase: { kind: 'rest' },
      phaseRemainingSec: 60,
    });
  });

  it.each([
    [['pauseTimer', 'skipPhase'], []],
    [['pauseTimer', 'skipPhase', 'resumeTimer'], ['round_start']],
  ])('after %j in the preparation, has played %j', async (actions, expected) => {
    const { fakes, timer } = await startTestTimer({ preparationSec: 10 });

    for (const action of actions) await timer[action]();

    expect(listCues(fakes)).toEqual(expected);
  });

  it('does not offer to retry a save after a failed discard', async () => {
    const { fakes, timer, timerStore } = await startTestTimer();
    await timer.pauseTimer();
    fakes.databaseFiles.controls.setState({ isDiskFull: true });

    await expect(timer.discardRun()).rejects.toThrow();

    expect(timerStore.getState().hasSaveFailed).toBe(false);
  });

  it('keeps the rounds for a retry when the save at the final bell fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const runtime = await startTestTimer();
    runtime.fakes.databaseFiles.controls.setState({ isDiskFull: true });
    await runSeconds(700);
    runtime.fakes.databaseFiles.controls.setState({ isDiskFull: false });

    await runtime.timer.saveRun();

    expect(await listRecords(runtime, 'session')).toMatchObject([{ durationSec: 660 }]);
  });
});

describe('a device clock that is set back by an hour', () => {
  it('does not move a running timer', async () => {
    const { fakes, timer, timerStore } = await startTestTimer();
    await runSeconds(270);

    fakes.clock.advanceTime(-3_600_000);
    timer.processTick();
    await runSeconds(10);

    expect(timerStore.getState().state.elapsedMs).toBe(280_000);
  });

  it('does not move a paused timer', async () => {
    const { fakes, timer, timerStore } = await startTestTimer();
    await runSeconds(270);
    await timer.pauseTimer();

    fakes.clock.advanceTime(-3_600_000);
    await timer.resumeTimer();
    await runSeconds(10);

    expect(timerStore.getState().state.elapsedMs).toBe(280_000);
  });
});
