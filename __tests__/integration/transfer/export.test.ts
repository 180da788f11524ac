import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { createChange } from '@/lib/db/records';
import { RECORD_TYPES } from '@/lib/db/transfer/exportQueries';
import { parseWeightCsv } from '@/lib/domain/transfer/parseWeightCsv';
import { exportData, shareRoute } from '@/lib/stores/transfer/exportData';
import { CancellationError } from '@/lib/stores/transfer/transferTask';
import { createTestWeighIn } from '../../helpers/records';
import { createSampleRecords, createTestTask, getSharedFile } from '../../helpers/transfer';
import { exportBlob, openSampleRuntime } from './sampleRuntime';

const SAMPLES = createSampleRecords();
let runtime;

beforeEach(async () => {
  runtime = await openSampleRuntime();
});

async function exportArchive(kind) {
  const blob = await exportBlob(runtime, kind);
  const entries = Object.entries(unzipSync(new Uint8Array(await blob.arrayBuffer())));
  return Object.fromEntries(
    entries.map(([name, bytes]) => [name, new TextDecoder().decode(bytes)]),
  );
}

async function exportCsvRows(fileName) {
  const archive = await exportArchive('spreadsheets');
  return Papa.parse(archive[fileName], { header: true, skipEmptyLines: true }).data;
}

async function exportGpx() {
  await shareRoute(runtime, 'run');
  return getSharedFile(runtime).content.text();
}

describe('exportData', () => {
  it('writes each record once across page boundaries', async () => {
    await runtime.records.applyChanges(
      Array.from({ length: 1000 }, () => createChange('weigh_in', createTestWeighIn())),
    );

    const { records } = JSON.parse(await (await exportBlob(runtime, 'backup')).text());

    const ids = records.filter(({ type }) => type === 'weigh_in').map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([1001, 1001]);
  });

  it('reports progress that never decreases and ends at 1', async () => {
    const fractions = [];

    await exportData(
      runtime,
      'spreadsheets',
      createTestTask((fraction) => fractions.push(fraction)),
    );

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it.each(['backup', 'spreadsheets', 'routes'])(
    'shares no %s file when the disk is full',
    async (kind) => {
      runtime.fakes.databaseFiles.controls.setState({ isDiskFull: true });

      await expect(exportData(runtime, kind, createTestTask())).rejects.toThrow('ENOSPC');

      expect(getSharedFile(runtime)).toBeNull();
    },
  );

  it('shares nothing after cancellation', async () => {
    const task = { ...createTestTask(), signal: AbortSignal.abort() };

    await expect(exportData(runtime, 'backup', task)).rejects.toThrow(CancellationError);

    expect(getSharedFile(runtime)).toBeNull();
  });
});

describe('CSV export', () => {
  it('has a file for every record type and one for rounds', async () => {
    const expected = [...RECORD_TYPES, 'round'].map((name) => `${name}.csv`);

    expect(Object.keys(await exportArchive('spreadsheets')).sort()).toEqual(expected.sort());
  });

  it.each(['=1+1', '+44 7700', '-2 kg\nto go', '@coach'])(
    'keeps %j as text in a spreadsheet',
    async (notes) => {
      await runtime.records.updateRecord('session', 'run', { notes });

      expect(await exportCsvRows('session.csv')).toMatchObject([{ notes: `'${notes}` }]);
    },
  );

  it('keeps a negative number as a number', async () => {
    expect(await exportCsvRows('round.csv')).toMatchObject([
      { sessionId: 'run', recoveryBpm: '-3' },
    ]);
  });

  it('writes a heart-rate gap as an empty cell', async () => {
    expect(await exportCsvRows('heart_rate_series.csv')).toMatchObject([
      { minute: '0', bpm0: '120', bpm1: '', bpm2: '131' },
    ]);
  });

  it('writes a row for each route point', async () => {
    expect((await exportCsvRows('route.csv')).map((row) => row.segment)).toEqual(['0', '0', '1']);
  });

  it('writes an unknown accuracy as an empty cell', async () => {
    expect((await exportCsvRows('route.csv'))[1]).toMatchObject({ lat: '51.50002', accuracyM: '' });
  });

  it('writes weigh-ins that parseWeightCsv reads back', async () => {
    const { id, ...expected } = SAMPLES.weigh_in;

    const archive = await exportArchive('spreadsheets');

    expect(parseWeightCsv(archive['weigh_in.csv']).weighIns).toEqual([expected]);
  });
});

describe('GPX export', () => {
  it('gives a point its time and the heart rate of that second', async () => {
    expect(await exportGpx()).toMatch(/<time>2027-01-05T06:00:02.900Z<\/time>.*<gpxtpx:hr>131</);
  });

  it('omits the heart rate in a gap', async () => {
    expect(await exportGpx()).toContain('06:00:01.500Z</time></trkpt>');
  });

  it('writes a coordinate near zero without an exponent', async () => {
    expect(await exportGpx()).toContain('lon="-0.0000001"');
  });

  it('starts a segment after a pause', async () => {
    expect((await exportGpx()).match(/<trkseg>/g)).toHaveLength(2);
  });

  it('escapes notes and drops characters that XML forbids', async () => {
    await runtime.records.updateRecord('session', 'run', { notes: '</desc> & 🥊\u0000' });

    expect(await exportGpx()).toContain('<desc>&lt;/desc&gt; &amp; 🥊</desc>');
  });

  it('gives two runs of one day different file names', async () => {
    for (const type of ['session', 'route', 'heart_rate_series'])
      await runtime.records.saveRecord(type, { ...SAMPLES[type], id: 'second' });
    const expected = await exportGpx();

    expect(await exportArchive('routes')).toEqual({
      '2027-01-05-run.gpx': expected,
      '2027-01-05-run-2.gpx': expected,
    });
  });
});
