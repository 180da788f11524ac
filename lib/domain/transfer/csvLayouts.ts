import Papa from 'papaparse';
import type { HeartRateSeries, RecordOf, RecordType, Round, Route, Session } from '@/types/records';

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
  formatRecords: (records: T[]) => string;
}

/**
 * Files with several rows a record. One that is named after its type replaces the default file,
 * because a series or route exceeds the 32,767 characters of a spreadsheet's cell.
 */
const EXPANDED_LAYOUTS: { [T in RecordType]?: CsvLayout<RecordOf<T>> } = {
  session: {
    baseName: 'round',
    header: ['sessionId', 'localDate', 'type', ...ROUND_FIELDS],
    formatRecords: (sessions) => formatCsvRows(sessions.flatMap(listRoundRows)),
  },
  heart_rate_series: {
    baseName: 'heart_rate_series',
    header: ['sessionId', 'minute', ...SECONDS_OF_MINUTE.map((second) => `bpm${second}`)],
    formatRecords: (seriesList) => seriesList.map(formatMinuteRows).join(''),
  },
  route: {
    baseName: 'route',
    header: ['sessionId', 'segment', 'lat', 'lon', 'offsetSec', 'accuracyM'],
    formatRecords: (routes) => routes.map(formatPointRows).join(''),
  },
};

export function listCsvLayouts(type: RecordType, fieldNames: string[]): CsvLayout[] {
  const expandedLayout = EXPANDED_LAYOUTS[type] as CsvLayout | undefined;
  const defaultLayout: CsvLayout = {
    baseName: type,
    header: fieldNames,
    formatRecords: (records) =>
      formatCsvRows(records.map((record) => fieldNames.map((name) => encodeCell(record[name])))),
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

function listRoundRows({ id, localDate, type, rounds }: Session): unknown[][] {
  return rounds.map((round) => [id, localDate, type, ...ROUND_FIELDS.map((field) => round[field])]);
}

// Series and routes hold millions of numbers, which need no escaping. Only their id goes through Papa Parse.
function formatIdCell(id: string): string {
  return formatCsvRows([[id]]).trimEnd();
}

function formatMinuteRows({ id, bpmBySecond }: HeartRateSeries): string {
  const idCell = formatIdCell(id);
  return Array.from({ length: Math.ceil(bpmBySecond.length / 60) }, (_, minute) => {
    const values = SECONDS_OF_MINUTE.map((second) => bpmBySecond[minute * 60 + second]);
    return `${idCell},${minute},${values.join(',')}\r\n`;
  }).join('');
}

function formatPointRows({ id, segments }: Route): string {
  const idCell = formatIdCell(id);
  return segments
    .map((points, index) =>
      points.map((point) => `${idCell},${index},${point.join(',')}\r\n`).join(''),
    )
    .join('');
}
