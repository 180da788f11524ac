import { migrateDatabase } from '@/lib/db/openDatabase';
import { recordVersions } from '@/lib/db/schema/sync';
import { createTestSession } from '../../helpers/records';
import { createSqlJsFiles } from '../../helpers/sqlJsFiles';
import { listRecords, openTestRuntime } from '../../helpers/testRuntime';

const session = createTestSession();
const series = { id: session.id, bpmBySecond: [150, null, 152] };
let runtime;

describe('record repository', () => {
  beforeEach(async () => {
    runtime = await openTestRuntime();
    await runtime.records.saveRecord('session', session);
    await runtime.records.saveRecord('heart_rate_series', series);
  });

  it('deletes the heart-rate series with its session', async () => {
    await runtime.records.deleteRecord('session', session.id);

    expect(await listRecords(runtime, 'heart_rate_series')).toEqual([]);
  });

  it('restores the session and its series on undo', async () => {
    const undoChanges = await runtime.records.deleteRecord('session', session.id);

    await runtime.records.applyChanges(undoChanges);

    expect([
      await listRecords(runtime, 'session'),
      await listRecords(runtime, 'heart_rate_series'),
    ]).toEqual([[session], [series]]);
  });

  it('increases updatedAt when the clock has gone back', async () => {
    const readUpdatedAt = async () =>
      (await runtime.database.read((db) => db.select().from(recordVersions))).find(
        ({ type }) => type === 'session',
      ).updatedAt;
    const previous = await readUpdatedAt();
    runtime.fakes.clock.advanceTime(-3_600_000);

    await runtime.records.updateRecord('session', session.id, { rpe: 5 });

    expect(await readUpdatedAt()).toBe(previous + 1);
  });

  it('changes nothing when a commit fails', async () => {
    runtime.fakes.databaseFiles.controls.setState({ isDiskFull: true });

    await expect(runtime.records.deleteRecord('session', session.id)).rejects.toThrow(
      'SQLITE_FULL',
    );

    expect(await listRecords(runtime, 'session')).toEqual([session]);
  });
});

describe('migrateDatabase', () => {
  const firstScript = 'CREATE TABLE local_values (name TEXT)';
  let connection;

  beforeEach(async () => {
    connection = await createSqlJsFiles().openDatabase('test.db');
    await migrateDatabase(connection, [firstScript]);
  });

  it('clears only the sync cursor when it applies a migration', async () => {
    await connection.executeScript(
      "INSERT INTO local_values VALUES ('syncCursor'), ('timerSettings')",
    );

    await migrateDatabase(connection, [firstScript, 'CREATE TABLE added (id TEXT)']);

    expect(await connection.executeQuery('SELECT name FROM local_values', [])).toEqual([
      ['timerSettings'],
    ]);
  });

  it('refuses a database from a newer app', async () => {
    await expect(migrateDatabase(connection, [])).rejects.toThrow(
      'user_version must be at most 0, got 1',
    );
  });
});
