import type { LocalDate } from '../common/dates';
import type { ParsedWeighIn } from './parseWeightCsv';

// Covers one reading rounded to 0.1 kg in one app and to 0.1 lb in another.
const SAME_WEIGHT_TOLERANCE_KG = 0.075;

/**
 * Drops repeated rows, and rows that match a stored weigh-in by day and weight. Times are not
 * compared, because a file can lack them. Each stored weigh-in matches at most one row.
 */
export function selectNewWeighIns(rows: ParsedWeighIn[], stored: ParsedWeighIn[]): ParsedWeighIn[] {
  const distinctRows = new Map(rows.map((row) => [`${row.measuredAt} ${row.kg}`, row]));
  const rowsByDate = new Map<LocalDate, ParsedWeighIn[]>();
  for (const row of distinctRows.values()) {
    const dayRows = rowsByDate.get(row.localDate) ?? [];
    dayRows.push(row);
    rowsByDate.set(row.localDate, dayRows);
  }

  function removeMatch({ localDate, kg }: ParsedWeighIn, toleranceKg: number): boolean {
    const dayRows = rowsByDate.get(localDate) ?? [];
    const index = dayRows.findIndex((row) => Math.abs(row.kg - kg) <= toleranceKg);
    if (index >= 0) dayRows.splice(index, 1);
    return index >= 0;
  }

  // Exact matches go first, so that a near match cannot take the row of an exact one.
  const unmatched = stored.filter((weighIn) => !removeMatch(weighIn, 0));
  for (const weighIn of unmatched) removeMatch(weighIn, SAME_WEIGHT_TOLERANCE_KG);
  return [...rowsByDate.values()]
    .flat()
    .sort((first, second) => Date.parse(first.measuredAt) - Date.parse(second.measuredAt));
}
