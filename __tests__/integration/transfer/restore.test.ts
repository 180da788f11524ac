import { createChange } from '@/lib/db/records';
import { countVersions, saveVersions } from '@/lib/db/syncQueue';
import { listFieldNames, RECORD_TYPES } from '@/lib/db/transfer/exportQueries';
import { MAX_IMPORT_BYTES } from '@/lib/domain/transfer/importError';
import RECORD_SCHEMAS from '@/lib/domain/transfer/recordSchemas.generated.json';
import { previewRestore, restoreBackup } from '@/lib/stores/transfer/restoreBackup';
import { CancellationError } from '@/lib/stores/transfer/transferTask';
import { createTestReadiness } from '../../helpers/camp';
import { createTestProfile, createTestSession } from '../../helpers/records';
import { listRecords, openTestRuntime } from '../../helpers/testRuntime';
import { createTestTask, createTextFile } from '../../helpers/transfer';
import { exportBlob, openSampleRuntime } from './sampleRuntime';

const OTHER_USER_ID = 'other-user';
let source;
let target;
let backupText;

beforeEach(async () => {
  source = await openSampleRuntime();
  backupText = await exportBackupText();
  target = await openTestRuntime(undefined, { sessionToken: 'token', user: { id: OTHER_USER_ID } });
  await target.records.saveRecord('profile', createTestProfile({ id: OTHER_USER_ID, name: 'New' }));
});

async function exportBackupText() {
  return (await exportBlob(source, 'backup')).text();
}

async function restoreText(runtime, text, options = {}) {
  const file = createTextFile(text);
  const { defaultOptions } = await previewRestore(runtime, file, createTestTask());
  return restoreBackup(runtime, file, { ...defaultOptions, ...options }, createTestTask());
}

function listLog(runtime) {
  return Promise.all(
    RECORD_TYPES.filter((type) => type !== 'profile').map((type) => listRecords(runtime, type)),
  );
}

async function expectRefusal(text, expectedError) {
  await expect(
    restoreBackup(target, createTextFile(text), {}, createTestTask()),
  ).rejects.toMatchObject(expectedError);
  expect((await listLog(target)).flat()).toEqual([]);
}

it('has a generated schema with the columns of every record table', () => {
  const actual = RECORD_TYPES.map((type) =>
    ['id', ...Object.keys(RECORD_SCHEMAS[type].properties)].sort(),
  );

  expect(actual).toEqual(RECORD_TYPES.map((type) => listFieldNames(type).sort()));
});

describe("restore into another user's account", () => {
  it('gives the same records, heart-rate series and routes', async () => {
    await restoreText(target, backupText);

    expect(await listLog(target)).toEqual(await listLog(source));
  });

  it("gives an empty account the backup's profile under its own id", async () => {
    await restoreText(target, backupText);

    expect(await listRecords(target, 'profile')).toEqual([
      createTestProfile({ id: OTHER_USER_ID }),
    ]);
  });

  it('keeps the profile of an account that has sessions', async () => {
    await target.records.saveRecord('session', createTestSession());

    await restoreText(target, backupText);

    expect(await listRecords(target, 'profile')).toMatchObject([{ name: 'New' }]);
  });

  it('queues every restored record for the next push', async () => {
    const restoredCount = await restoreText(target, backupText);

    expect(await target.database.read((db) => countVersions(db, 'pending'))).toBe(restoredCount);
  });

  it('rescores a stored day whose baseline is restored', async () => {
    for (const daysAgo of [31, 32])
      await source.records.saveRecord('readiness', createTestReadiness({ daysAgo, restingHr: 50 }));
    const day = createTestReadiness({ daysAgo: 30, sleepMin: 420, restingHr: 53 });
    await target.records.saveRecord('readiness', day);

    await restoreText(target, await exportBackupText());

    expect(await listRecords(target, 'readiness')).toContainEqual({ ...day, score: 80 });
  });

  it('writes nothing the second time', async () => {
    await restoreText(target, backupText);

    expect(await restoreText(target, backupText)).toBe(0);
  });

  it('replaces a record that a later backup has edited', async () => {
    await restoreText(target, backupText);
    await source.records.updateRecord('session', 'run', { rpe: 9 });

    await restoreText(target, await exportBackupText());

    expect(await listRecords(target, 'session')).toMatchObject([{ rpe: 9 }]);
  });

  it('reads a re-formatted copy with a byte-order mark', async () => {
    await restoreText(target, `\uFEFF${JSON.stringify(JSON.parse(backupText), null, 2)}`);

    expect(await listLog(target)).toEqual(await listLog(source));
  });

  it('is not blocked by an invalid record that the server had refused', async () => {
    await source.records.updateRecord('weigh_in', 'weigh-in', { kg: 0 });
    await source.database.write((db) =>
      saveVersions(db, [{ type: 'weigh_in', id: 'weigh-in', updatedAt: 1, syncState: 'rejected' }]),
    );

    const preview = await previewRestore(
      target,
      createTextFile(await exportBackupText()),
      createTestTask(),
    );

    expect(preview).toMatchObject({ unusableCount: 1, countByType: { session: 1 } });
  });

  it('changes nothing when it is cancelled', async () => {
    const task = { ...createTestTask(), signal: AbortSignal.abort() };

    await expect(restoreBackup(target, createTextFile(backupText), {}, task)).rejects.toThrow(
      CancellationError,
    );

    expect((await listLog(target)).flat()).toEqual([]);
  });
});

describe('restore into the same account', () => {
  it('keeps a later edit', async () => {
    await source.records.updateRecord('session', 'run', { notes: 'Edited' });

    await restoreText(source, backupText);

    expect(await listRecords(source, 'session')).toMatchObject([{ notes: 'Edited' }]);
  });

  it('keeps a later delete', async () => {
    await source.records.deleteRecord('session', 'run');

    expect(await restoreText(source, backupText)).toBe(0);
  });

  it('restores a deleted session with its route and series on request', async () => {
    const expected = await listLog(source);
    await source.records.deleteRecord('session', 'run');

    await restoreText(source, backupText, { restoresDeleted: true });

    expect(await listLog(source)).toEqual(expected);
  });
});

describe('a damaged backup changes nothing', () => {
  it.each([
    ['an empty file', () => '', 'empty_file'],
    ['a CSV file', () => 'Date,Weight', 'not_a_backup'],
    ['other JSON', () => '{"records":[]}', 'not_a_backup'],
    ['a truncated file', (text) => text.slice(0, -200), 'incomplete_backup'],
    ['a missing line', (text) => text.replace(/\n\{"type":"route".*/, ''), 'incomplete_backup'],
    ['a later version', (text) => text.replace('"version":1', '"version":2'), 'newer_version'],
  ])('refuses %s', (_name, damageText, code) => expectRefusal(damageText(backupText), { code }));

  it.each([
    ['type', '"type":"roadwork"', '"type":"swim"'],
    ['type', '"type":"camp"', '"type":"constructor"'],
    ['kg', '81.6466266', '"81"'],
    ['localDate', '"localDate":"2027-01-05"', '"localDate":"2027-02-30"'],
    ['startAt', '2027-01-05T06', '0027-01-05T06'],
    ['rounds', '"rounds":[', '"rounds":[null,'],
    ['bpmBySecond', '[120,', '[-120,'],
    ['segments', '[51.5,', '[151.5,'],
    ['segments', '2.9,8]', '1e300,8]'],
    ['id', '"id":"2027-01-01"', '"id":"soon"'],
    ['fightDate', '2027-02-13', '9027-02-13'],
    ['weighInDate', '2027-02-12', '2026-02-12'],
  ])('names the field %s when %s becomes %s', (field, original, damaged) =>
    expectRefusal(backupText.replace(original, damaged), {
      code: 'invalid_record',
      details: { field },
    }),
  );
});

describe('a backup over 5 MB', () => {
  beforeEach(async () => {
    // Three-byte characters make some chunk boundaries fall inside a character.
    const notes = '拳'.repeat(10_000);
    const length = Math.ceil(MAX_IMPORT_BYTES / 30_000);
    await source.records.applyChanges(
      Array.from({ length }, () => createChange('session', createTestSession({ notes }))),
    );
    backupText = await exportBackupText();
  });

  it.each(['\n', '\r\n'])('restores with line ending %j', async (lineEnding) => {
    await restoreText(target, backupText.replaceAll('\n', lineEnding));

    expect(await listLog(target)).toEqual(await listLog(source));
  });

  it('is read in chunks', async () => {
    const file = createTextFile(backupText);
    const readBytes = jest.spyOn(file, 'readBytes');

    await previewRestore(target, file, createTestTask());

    expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(256 * 1024);
  });

  it('rolls back when its last line is missing', () =>
    expectRefusal(backupText.slice(0, backupText.lastIndexOf('\n]')), {
      code: 'incomplete_backup',
    }));

  it('names the limit when it is re-formatted', () =>
    expectRefusal(JSON.stringify(JSON.parse(backupText)), { code: 'backup_too_large' }));
});
