import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getDatabaseFileName } from '@/lib/db/openDatabase';
import { findRecord } from '@/lib/db/recordTables';
import { restoreBackup } from '@/lib/stores/transfer/restoreBackup';
import { TEST_USER_ID } from '../../helpers/records';
import { createTestFakes } from '../../helpers/testFakes';
import { openTestRuntime } from '../../helpers/testRuntime';
import { createTestTask, createTextFile } from '../../helpers/transfer';

// The fixtures hold the same records as release 1.0.0 stored them. Never regenerate them.
const readFixture = (fileName) => readFileSync(path.join(__dirname, fileName), 'utf8');
const BACKUP_TEXT = readFixture('version1.backup.json');

async function expectReleasedRecords({ database }) {
  const { records } = JSON.parse(BACKUP_TEXT);
  const actual = await database.read((db) =>
    Promise.all(records.map(({ type, id }) => findRecord(db, type, id))),
  );
  expect(actual).toMatchObject(records.map(({ data }) => data));
}

describe('data of format version 1', () => {
  it('opens whole from a SQLite database', async () => {
    const fakes = createTestFakes();
    const connection = await fakes.databaseFiles.openDatabase(getDatabaseFileName(TEST_USER_ID));
    await connection.executeScript(readFixture('version1.database.sql'));

    await expectReleasedRecords(await openTestRuntime(fakes));
  });

  it('restores whole from a backup', async () => {
    const runtime = await openTestRuntime();

    await restoreBackup(runtime, createTextFile(BACKUP_TEXT), {}, createTestTask());

    await expectReleasedRecords(runtime);
  });
});
