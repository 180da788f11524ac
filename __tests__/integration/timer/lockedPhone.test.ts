import { TEST_NOW_MS } from '../../helpers/records';
import { listRecords, openTestRuntime } from '../../helpers/testRuntime';
import { runSeconds, startTestTimer } from '../../helpers/timer';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));

const getContent = ({ fakes }) => fakes.lockScreen.controls.getState().content;
const listScheduledCues = ({ fakes }) => fakes.cueScheduler.controls.getState().cues;
const getInstantMs = (second) => TEST_NOW_MS + second * 1000;

describe('the timer on the lock screen', () => {
  it('shows the round with a countdown to its end', async () => {
    const runtime = await startTestTimer();

    await runSeconds(250);

    expect(getContent(runtime)).toMatchObject({
      title: 'Round 2 of 3',
      detail: 'Ends 08:07 · Next: 1:00 rest',
      clock: { endMs: getInstantMs(420) },
    });
  });

  it('updates once per phase', async () => {
    const runtime = await startTestTimer();
    const showActivity = jest.spyOn(runtime.fakes.lockScreen, 'showActivity');

    await runSeconds(250);

    expect(showActivity).toHaveBeenCalledTimes(2);
  });

  it('stops its clock during a pause', async () => {
    const runtime = await startTestTimer();
    await runSeconds(30);

    await runtime.timer.pauseTimer();

    expect(getContent(runtime)).toMatchObject({ detail: 'Paused · 2:30 left', clock: null });
  });

  it('moves the end of the round by the length of a pause', async () => {
    const runtime = await startTestTimer();
    await runtime.timer.pauseTimer();
    await runSeconds(45);

    await runtime.timer.resumeTimer();

    expect(getContent(runtime).clock.endMs).toBe(getInstantMs(225));
  });

  it('returns after a relaunch', async () => {
    const killed = await startTestTimer();
    await killed.close();

    const reopened = await openTestRuntime(killed.fakes);

    expect(getContent(reopened).title).toBe('Round 1 of 3');
  });

  it.each([
    [661, 'That’s the bell'],
    [665, undefined],
  ])('at %i s of 660 shows %s', async (second, expected) => {
    const runtime = await startTestTimer();

    await runSeconds(second);

    expect(getContent(runtime)?.title).toBe(expected);
  });

  it('is removed when the timer is discarded', async () => {
    const runtime = await startTestTimer();

    await runtime.timer.discardRun();

    expect(getContent(runtime)).toBeNull();
  });
});

describe('the final bell', () => {
  it('saves the session while the phone is locked', async () => {
    const runtime = await startTestTimer();
    runtime.fakes.appHost.controls.setState({ isPhoneLocked: true });

    await runSeconds(660);

    expect(await listRecords(runtime, 'session')).toHaveLength(1);
  });
});

describe('fallback cues', () => {
  it('are due 2 s after each bell that has not rung', async () => {
    const runtime = await startTestTimer({ roundCount: 2 });

    await runSeconds(180);

    expect(listScheduledCues(runtime)).toMatchObject([
      { cue: 'round_start', dueAtMs: getInstantMs(242) },
      { cue: 'final_bell', dueAtMs: getInstantMs(422) },
    ]);
  });

  it('are limited to 40', async () => {
    expect(listScheduledCues(await startTestTimer({ roundCount: 30 }))).toHaveLength(40);
  });

  it.each(['pauseTimer', 'discardRun'])('are cancelled by %s', async (action) => {
    const runtime = await startTestTimer();

    await runtime.timer[action]();

    expect(listScheduledCues(runtime)).toEqual([]);
  });

  it('are cancelled when the bells are turned off', async () => {
    const runtime = await startTestTimer();

    await runtime.soundStore.getState().updateSettings({ areBellsOn: false });

    expect(listScheduledCues(runtime)).toEqual([]);
  });
});

describe('sound settings', () => {
  it.each([
    [{ isWarningOn: false }, ['round_start', 'final_bell']],
    [{ areBellsOn: false }, ['warning']],
  ])('with %j play %j', async (settings, expected) => {
    const runtime = await startTestTimer({ roundCount: 1, preparationSec: 5 });
    await runtime.soundStore.getState().updateSettings(settings);

    await runSeconds(185);

    expect(runtime.fakes.cuePlayer.controls.getState().playedCues).toEqual(expected);
  });
});
