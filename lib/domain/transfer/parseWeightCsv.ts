import type { WeighIn } from '@/types/records';
import type { LocalDate } from '../common/dates';
import { isInRange } from '../common/numbers';
import { BODY_WEIGHT_RANGE_KG, parseWeightKg } from '../common/weight';
import { type DateOrder, detectDateOrder, parseCsvDate } from './csvDates';
import { combineDateTime, splitDateTime } from './csvTimes';
import { ImportError } from './importError';
import { readWeightRows, type WeightRow } from './weightTable';

const EXPONENT_PATTERN = /^[\d.,]+e[+-]?\d+$/i;

export interface WeightCsvOptions {
  /** Applies to the weights for which the file names no unit. */
  unit?: 'kg' | 'lb';
  dateOrder?: DateOrder;
  /** When set, a later date is a row error. */
  today?: LocalDate;
}

export type ParsedWeighIn = Pick<WeighIn, 'localDate' | 'measuredAt' | 'kg'>;

export interface RowError {
  rowNumber: number;
  cause:
    | 'misaligned'
    | 'invalid_date'
    | 'invalid_time'
    | 'future_date'
    | 'invalid_weight'
    | 'out_of_range';
  text: string;
}

export interface WeightCsv {
  weighIns: ParsedWeighIn[];
  rowErrors: RowError[];
}

/**
 * Reads the weigh-ins of a scale app's or a spreadsheet's CSV, in file order. Throws ImportError
 * when there is no header, or when the unit or date order is ambiguous and `options` omits it.
 */
export function parseWeightCsv(text: string, options: WeightCsvOptions = {}): WeightCsv {
  if (text.trim() === '') throw new ImportError('empty_file', 'text is empty');
  const rows = readWeightRows(text).map((row) => {
    const { dateText, timeText } = splitDateTime(row.dateText);
    return { ...row, dateText, timeText: row.timeText || timeText, unit: row.unit ?? options.unit };
  });
  const dateOrder = options.dateOrder ?? detectDateOrder(rows.map((row) => row.dateText));

  const result: WeightCsv = { weighIns: [], rowErrors: [] };
  let date: LocalDate | null = null;
  for (const row of rows) {
    // Garmin writes a date on a row of its own, then rows with only a time.
    const keepsDate = row.dateText === '' && row.timeText !== '';
    if (!keepsDate) date = parseCsvDate(row.dateText, dateOrder);
    if (row.weightText === '') continue;
    const weighIn = parseRow(row, date, options.today);
    if (typeof weighIn === 'object') result.weighIns.push(weighIn);
    else result.rowErrors.push({ rowNumber: row.rowNumber, cause: weighIn, text: row.text });
  }
  return result;
}

function parseRow(
  row: WeightRow,
  date: LocalDate | null,
  today?: LocalDate,
): ParsedWeighIn | RowError['cause'] {
  if (row.isMisaligned) return 'misaligned';
  if (!date) return 'invalid_date';
  const dateTime = combineDateTime(date, row.timeText);
  if (!dateTime) return 'invalid_time';
  if (today && dateTime.localDate > today) return 'future_date';
  const kg = parseRowKg(row);
  if (kg === null) return 'invalid_weight';
  return isInRange(kg, BODY_WEIGHT_RANGE_KG) ? { ...dateTime, kg } : 'out_of_range';
}

function parseRowKg({ weightText, unit, rowNumber }: WeightRow): number | null {
  const amountText = EXPONENT_PATTERN.test(weightText)
    ? String(Number(weightText.replace(',', '.')))
    : weightText.replace(/^\+|(kilo(gram)?|pound)s?$/gi, '');
  if (unit) return parseWeightKg(amountText, unit);
  if (parseWeightKg(amountText, 'kg') === null) return null;
  throw new ImportError(
    'ambiguous_unit',
    `unit of "${weightText}" in row ${rowNumber} is ambiguous: set options.unit to "kg" or "lb"`,
    { example: weightText },
  );
}
