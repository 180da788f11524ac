import Papa from 'papaparse';
import type { WeightUnit } from '@/types/records';
import { ImportError } from './importError';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROW_COUNT = 50;

// The patterns match a heading's lowercase letters. In each list, an earlier pattern wins.
const UNIT_WORDS = { kg: 'kgs?|kilos?|kilograms?', st: 'st|stones?|stlbs?', lb: 'lbs?|pounds?' };
const ANY_UNIT = Object.values(UNIT_WORDS).join('|');
const WEIGHT_HEADINGS = [
  `(?:body|morning|scale|my|current|actual)?(?:weight|weighin|wt|mass|gewicht|poids|peso)(?:in)?(${ANY_UNIT})?`,
  `(${ANY_UNIT})`,
].map((pattern) => new RegExp(`^${pattern}$`));
const TIME_HEADINGS = [
  /^(time(?!zone)|uhrzeit|zeit|heure|hora)|time$/,
  /^(measured|recorded|created)(at|on)$/,
];
const DATE_HEADINGS = [/^(date|datum|fecha)|date$/, ...TIME_HEADINGS, /^(day|data|when)$/];
const UNIT_HEADINGS = [/^(weight)?units?$/];
// openScale names no unit, and exports kilograms whatever unit it displays.
const OPEN_SCALE_HEADINGS = ['bone', 'comment', 'datetime', 'fat', 'water', 'weight'];

export interface WeightRow {
  /** Counts from 1 and includes title and empty rows, as a spreadsheet does. */
  rowNumber: number;
  dateText: string;
  timeText: string;
  weightText: string;
  /** From the weight cell, the unit column or the heading, in that order. */
  unit: WeightUnit | undefined;
  /** An unquoted delimiter has moved cells out of their columns. */
  isMisaligned: boolean;
  text: string;
}

interface Columns {
  dateIndex: number;
  timeIndex: number;
  weightIndex: number;
  unitIndex: number;
  unit: WeightUnit | undefined;
}

/** Lists the non-empty rows under the header. The delimiter is the one that reveals a header. */
export function readWeightRows(text: string): WeightRow[] {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    // Papa Parse recognizes an opening quote only directly after a delimiter.
    const csv = normalizedText.replace(
      new RegExp(`(^|[${delimiter}]) +"(?=[^\\n${delimiter}"])`, 'gm'),
      '$1"',
    );
    const firstRows = Papa.parse<string[]>(csv, { delimiter, preview: MAX_TITLE_ROW_COUNT }).data;
    for (const [headerIndex, header] of firstRows.entries()) {
      const columns = findColumns(header);
      if (!columns) continue;
      return parseRows(csv, delimiter).flatMap((cells, index) => {
        const isHeader =
          index <= headerIndex || cells[columns.weightIndex] === header[columns.weightIndex];
        if (isHeader || cells.join('').trim() === '') return [];
        return {
          ...selectCells(cells, columns, header.length),
          rowNumber: index + 1,
          text: cells.join(delimiter),
        };
      });
    }
  }
  throw new ImportError(
    'missing_header',
    'no header row has both a date column and a weight column in UTF-8 text',
  );
}

function parseRows(csv: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(csv, { delimiter });
  const quoteError = errors.find((error) => error.code === 'MissingQuotes');
  if (!quoteError) return data;
  const rowNumber = (quoteError.row ?? 0) + 1;
  throw new ImportError('unclosed_quote', `row ${rowNumber} has an unclosed quote`, { rowNumber });
}

function findColumns(cells: string[]): Columns | null {
  const headings = cells.map(extractLetters);
  const findColumn = (patterns: RegExp[], excludedIndex?: number): number =>
    patterns
      .map((pattern) =>
        headings.findIndex((heading, index) => index !== excludedIndex && pattern.test(heading)),
      )
      .find((index) => index >= 0) ?? -1;

  const dateIndex = findColumn(DATE_HEADINGS);
  const weightIndex = findColumn(WEIGHT_HEADINGS);
  if (dateIndex < 0 || weightIndex < 0) return null;
  const unitWord = WEIGHT_HEADINGS.map(
    (pattern) => headings[weightIndex]?.match(pattern)?.[1],
  ).find(Boolean);
  return {
    dateIndex,
    weightIndex,
    timeIndex: findColumn(TIME_HEADINGS, dateIndex),
    unitIndex: findColumn(UNIT_HEADINGS),
    unit: OPEN_SCALE_HEADINGS.every((heading) => headings.includes(heading))
      ? 'kg'
      : findUnit(unitWord ?? ''),
  };
}

function selectCells(
  cells: string[],
  columns: Columns,
  columnCount: number,
): Omit<WeightRow, 'rowNumber' | 'text'> {
  const getCell = (index: number): string => normalizeCell(cells[index] ?? '');
  const weightText = getCell(columns.weightIndex);
  const extraCells = cells.slice(columnCount);
  const hasSplitDecimal = /^\d+,\d/.test(`${weightText},${getCell(columns.weightIndex + 1)}`);
  const followsOtherColumns =
    columns.weightIndex > Math.max(columns.dateIndex, columns.timeIndex) + 1;
  return {
    dateText: getCell(columns.dateIndex),
    timeText: getCell(columns.timeIndex),
    weightText,
    unit: findUnit(weightText) ?? findUnit(getCell(columns.unitIndex)) ?? columns.unit,
    isMisaligned:
      extraCells.length > 0 &&
      (hasSplitDecimal || (followsOtherColumns && extraCells.some(normalizeCell))),
  };
}

/** Removes a spreadsheet's text prefix and invisible characters. A marker of no value becomes empty. */
function normalizeCell(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/[\u200B-\u200F]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'|^([-–—]+|#?n\/?a|null|none|nan)$/i, '');
}

function findUnit(text: string): WeightUnit | undefined {
  const letters = extractLetters(text);
  if (letters === '') return undefined;
  return (Object.keys(UNIT_WORDS) as WeightUnit[]).find((unit) =>
    new RegExp(`^(${UNIT_WORDS[unit]})$`).test(letters),
  );
}

function extractLetters(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}
