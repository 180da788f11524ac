import { MAX_IMPORT_BYTES } from '@/lib/domain/transfer/importError';
import { importWeighIns, previewWeightImport } from '@/lib/stores/transfer/importWeighIns';
import { createTestWeighIn } from '../../helpers/records';
import { listRecords, openTestRuntime } from '../../helpers/testRuntime';
import { createTextFile } from '../../helpers/transfer';

const CSV = 'Date,kg\n2025-03-14 07:00,71.2\n2025-03-14 21:00,71.2\n2025-03-15,70.8';
let runtime;

beforeEach(async () => {
  runtime = await openTestRuntime();
});

async function importText(text) {
  const { weighIns } = await previewWeightImport(runtime, createTextFile(text), {});
  return importWeighIns(runtime, weighIns);
}

describe('weigh-in import', () => {
  it('adds nothing the second time', async () => {
    await importText(CSV);

    await importText(CSV);

    expect(await listRecords(runtime, 'weigh_in')).toHaveLength(3);
  });

  it('saves a repeated row once', async () => {
    expect(await importText(`${CSV}\n2025-03-15,70.8`)).toHaveLength(3);
  });

  it('skips a weight that was typed on that day in another unit', async () => {
    await runtime.records.saveRecord(
      'weigh_in',
      createTestWeighIn({ localDate: '2025-03-15', kg: 70.8 }),
    );

    expect(await importText('Date,lb\n2025-03-15,156.1')).toEqual([]);
  });

  it('returns the changes that undo it', async () => {
    await runtime.records.applyChanges(await importText(CSV));

    expect(await listRecords(runtime, 'weigh_in')).toEqual([]);
  });

  it('returns an ambiguity for the user to answer', async () => {
    const preview = await previewWeightImport(
      runtime,
      createTextFile('Date,Weight\n2025-03-15,150'),
      {},
    );

    expect(preview.ambiguity).toMatchObject({
      code: 'ambiguous_unit',
      details: { example: '150' },
    });
  });

  it.each([
    ['empty_file', ''],
    ['no_weigh_ins', 'Date,Weight\n'],
    ['missing_header', '%PDF-1.7'],
    ['file_too_large', CSV.padEnd(MAX_IMPORT_BYTES + 1)],
  ])('refuses a file with %s', async (code, text) => {
    await expect(importText(text)).rejects.toMatchObject({ code });
  });
});
