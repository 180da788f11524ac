import Papa from 'papaparse';
import type { HeartRateSeries, RecordOf, RecordType, Round } from '@/types/records';

/** Without it, Excel reads a CSV file in the computer's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses text that has a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const SECONDS_OF_MINUTE = Array.from({ length: 60 }, (_, second) => second);
const ROUND_FIELDS: (keyof Round)[] = [
  'index',
  'workSec',
  'restSec',
  'stationName',
  'avgHr',
  'peakHr',
  'recoveryBpm',
];

export interface CsvLayout<T = Record<string, unknown>> {
  baseName: string;
  header: string[];
  listRows: (record: T) => unknown[][];
}

/**
 * Files with several rows a record. One that is named after its type replaces the default file,
 * because a series or route exceeds the 32,767 characters of a spreadsheet's cell.
 */
const EXPANDED_LAYOUTS: { [T in RecordType]?: CsvLayout<RecordOf<T>> } = {
  session: {
    baseName: 'round',
    header: ['sessionId', 'localDate', 'type', ...ROUND_FIELDS],
    listRows: ({ id, localDate, type, rounds }) =>
      rounds.map((round) => [id, localDate, type, ...ROUND_FIELDS.map((field) => round[field])]),
  },
  heart_rate_series: {
    baseName: 'heart_rate_series',
    header: ['sessionId', 'minute', ...SECONDS_OF_MINUTE.map((second) => `bpm${second}`)],
    listRows: listMinuteRows,
  },
  route: {
    baseName: 'route',
    header: ['sessionId', 'segment', 'lat', 'lon', 'offsetSec', 'accuracyM'],
    listRows: ({ id, segments }) =>
      segments.flatMap((points, index) => points.map((point) => [id, index, ...point])),
  },
};

export function listCsvLayouts(type: RecordType, fieldNames: string[]): CsvLayout[] {
  const expandedLayout = EXPANDED_LAYOUTS[type] as CsvLayout | undefined;
  const defaultLayout: CsvLayout = {
    baseName: type,
    header: fieldNames,
    listRows: (record) => [fieldNames.map((name) => encodeCell(record[name]))],
  };
  if (!expandedLayout) return [defaultLayout];
  return expandedLayout.baseName === type ? [expandedLayout] : [defaultLayout, expandedLayout];
}

/** Formats RFC 4180 lines. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRows(rows: unknown[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function encodeCell(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

function listMinuteRows({ id, bpmBySecond }: HeartRateSeries): unknown[][] {
  return Array.from({ length: Math.ceil(bpmBySecond.length / 60) }, (_, minute) => [
    id,
    minute,
    ...SECONDS_OF_MINUTE.map((second) => bpmBySecond[minute * 60 + second]),
  ]);
}
