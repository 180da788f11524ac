import { listAutoSessions } from '@/lib/db/heart-rate/autoSessions';
import { TEST_NOW_MS } from '../../helpers/records';
import { listRecords, openTestRuntime } from '../../helpers/testRuntime';
import { openStrapRuntime, runSeconds, sendReadings, startTestTimer } from '../../helpers/timer';

let runtime;

const getStore = () => runtime.autoTimingStore.getState();
const listByStatus = (status) => runtime.database.read((db) => listAutoSessions(db, [status]));
/** The first reading is at second 1. */
const getReadingMs = (second) => TEST_NOW_MS + second * 1000;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
  runtime = await openStrapRuntime();
});

describe('auto-timing with a maxHr of 200', () => {
  it.each([
    [101, 121, 1],
    [101, 120, 0],
    [100, 121, 0],
  ])('at %i bpm for %i readings starts %i sessions', async (bpm, readingCount, expected) => {
    await sendReadings(runtime, bpm, readingCount);

    expect(await listByStatus('recording')).toHaveLength(expected);
  });

  it('backdates the start to the first of the uninterrupted high readings', async () => {
    await sendReadings(runtime, 150, 100);
    await sendReadings(runtime, 90, 1);

    await sendReadings(runtime, 150, 130);

    expect(await listByStatus('recording')).toMatchObject([{ startMs: getReadingMs(102) }]);
  });

  it('is off while the timer runs', async () => {
    await startTestTimer({}, runtime);

    await sendReadings(runtime, 150, 200);

    expect(await listByStatus('recording')).toEqual([]);
  });

  it('ignores the cool-down after roadwork', async () => {
    const { startRecording, endRecording } = runtime.recordingStore.getState();
    await startRecording({ mode: 'run', isIndoor: true, intervalSetup: null });
    await sendReadings(runtime, 170, 10);
    await endRecording('save');

    await sendReadings(runtime, 120, 130);

    expect(await listByStatus('recording')).toEqual([]);
  });

  it('is off when the fighter has turned it off', async () => {
    await getStore().setEnabled(false);

    await sendReadings(runtime, 150, 200);

    expect(await listByStatus('recording')).toEqual([]);
  });
});

describe('an auto-timed session', () => {
  beforeEach(() => sendReadings(runtime, 150, 180));

  it('continues after less than 5 minutes below the threshold', async () => {
    await sendReadings(runtime, 90, 300);
    await sendReadings(runtime, 150, 1);
    await sendReadings(runtime, 90, 10);

    expect(await listByStatus('recording')).toHaveLength(1);
  });

  it('ends after 5 minutes below the threshold, and trims them', async () => {
    await sendReadings(runtime, 90, 301);

    expect(await listByStatus('draft')).toMatchObject([{ endMs: getReadingMs(181) }]);
  });

  it('ends at the last reading after a 10-minute gap', async () => {
    await sendReadings(runtime, null, 605);

    expect(await listByStatus('draft')).toMatchObject([{ endMs: getReadingMs(180) }]);
  });

  it('ends at the last reading when the app is reopened an hour later', async () => {
    await runtime.close();
    await runSeconds(3600);

    runtime = await openTestRuntime(runtime.fakes);

    expect(await listByStatus('draft')).toMatchObject([{ endMs: getReadingMs(180) }]);
  });

  it('does not restart in the cool-down after the fighter finishes it', async () => {
    getStore().closeSession();

    await sendReadings(runtime, 120, 130);

    expect(await listByStatus('recording')).toEqual([]);
  });

  it('becomes a draft when the timer starts', async () => {
    await startTestTimer({}, runtime);

    expect(await listByStatus('draft')).toHaveLength(1);
  });
});

describe('the cool-down after a final bell', () => {
  beforeEach(async () => {
    await startTestTimer({ roundCount: 1, workSec: 30 }, runtime);
    await sendReadings(runtime, 180, 31);
  });

  it.each([
    [140, 0],
    [141, 1],
  ])('at %i bpm after a low of 120 starts %i sessions', async (bpm, expected) => {
    runtime.timerStore.getState().dismissResult();
    await sendReadings(runtime, 120, 10);

    await sendReadings(runtime, bpm, 121);

    expect(await listByStatus('recording')).toHaveLength(expected);
  });

  it('ends after 20 minutes, also while the result is open', async () => {
    runtime.fakes.clock.advanceTime(20 * 60_000);

    await sendReadings(runtime, 110, 121);

    expect(await listByStatus('recording')).toHaveLength(1);
  });
});

describe('a draft', () => {
  let draft;

  beforeEach(async () => {
    await sendReadings(runtime, 120, 60);
    await sendReadings(runtime, 150, 120);
    await sendReadings(runtime, 90, 301);
    [draft] = await listByStatus('draft');
  });

  it('is not in the log', async () => {
    expect(await listRecords(runtime, 'session')).toEqual([]);
  });

  it('is logged once with its heart rate when confirmed twice', async () => {
    await getStore().confirmDraft(draft, { ...draft, type: 'pads' });
    await getStore().confirmDraft(draft, { ...draft, type: 'pads' });

    expect(await listRecords(runtime, 'session')).toMatchObject([
      { type: 'pads', source: 'strap', durationSec: 180, avgHr: 140 },
    ]);
  });

  it('keeps only the heart rate within the confirmed times', async () => {
    await getStore().confirmDraft(draft, {
      ...draft,
      type: 'bag',
      startMs: draft.startMs + 60_000,
    });

    expect(await listRecords(runtime, 'session')).toMatchObject([{ durationSec: 120, avgHr: 150 }]);
  });

  it('keeps its heart rate after a discard is undone', async () => {
    await getStore().discardDraft(draft);

    await getStore().restoreDraft(draft);
    await getStore().confirmDraft(draft, { ...draft, type: 'bag' });

    expect(await listRecords(runtime, 'session')).toMatchObject([{ avgHr: 140 }]);
  });
});
