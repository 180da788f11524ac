import { pressButton, runWithFakes } from './app';

/** `name` is "Export" or "Import". */
export async function openTransferScreen(page, name) {
  await pressButton(page, 'Settings');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function chooseFile(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, name.endsWith('.csv') ? 'Choose a CSV file' : 'Choose a backup');
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export async function readSharedText(page) {
  await page.waitForFunction(
    () => globalThis.roundbookFakes.fileSharing.controls.getState().sharedFile,
  );
  return runWithFakes(page, (fakes) =>
    fakes.fileSharing.controls.getState().sharedFile.content.text(),
  );
}
