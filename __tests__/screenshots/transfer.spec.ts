import { addLocalDays } from '@/lib/domain/common/dates';
import {
  launchAsNewUser,
  launchAsTestLogin,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';
import { chooseFile, openTransferScreen, readSharedText } from '../helpers/browser/transfer';

test('transfer export and restore', async ({ page, browser }) => {
  await launchAsTestLogin(page, 'kai');
  await openTransferScreen(page, 'Export');
  await captureScreen(page, 'transfer/export');
  await pressButton(page, /^Full backup/);
  const backupText = await readSharedText(page);
  await setFakeState(page, 'databaseFiles', { isDiskFull: true });
  await pressButton(page, /^Spreadsheets/);
  await captureScreen(page, 'transfer/export-failed');

  const context = await browser.newContext();
  const otherPage = await context.newPage();
  await launchAsNewUser(otherPage);
  await openTransferScreen(otherPage, 'Import');
  await chooseFile(otherPage, 'roundbook-backup.json', backupText.slice(0, 5000));
  await captureScreen(otherPage, 'transfer/damaged');
  await chooseFile(otherPage, 'roundbook-backup.json', backupText);
  await otherPage.getByRole('dialog').waitFor();
  await captureScreen(otherPage, 'transfer/restore');
  await context.close();
});

test('transfer weight import', async ({ page }) => {
  const rows = Array.from(
    { length: 60 },
    (_, day) =>
      `${addLocalDays('2026-09-01', day)},${(74 - day * 0.07 + Math.sin(day) * 0.3).toFixed(1)}`,
  );
  await launchAsNewUser(page);
  await openTransferScreen(page, 'Import');
  await captureScreen(page, 'transfer/import');
  await chooseFile(
    page,
    'camp-weights.csv',
    ['Date,Weight', ...rows, '2026-11-31,69.8'].join('\n'),
  );
  await captureScreen(page, 'transfer/weights-question');
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await captureScreen(page, 'transfer/weights-preview');
  await pressButton(page, 'Close');
  page.on('filechooser', () => undefined);
  await pressButton(page, 'Choose a backup');
  await captureScreen(page, 'transfer/progress');
});
