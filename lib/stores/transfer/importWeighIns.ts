import type { QueryBuilder } from '@/lib/db/database';
import { createChange, writeChanges } from '@/lib/db/records';
import { weighIns } from '@/lib/db/schema/camp';
import { toInstant, toLocalDate } from '@/lib/domain/common/dates';
import { ImportError } from '@/lib/domain/transfer/importError';
import {
  type ParsedWeighIn,
  parseWeightCsv,
  type WeightCsv,
  type WeightCsvOptions,
} from '@/lib/domain/transfer/parseWeightCsv';
import { selectNewWeighIns } from '@/lib/domain/transfer/selectNewWeighIns';
import type { RecordChange } from '@/types/records';
import type { InputFile } from '@/types/services/transfer';
import type { UserContext } from '../userContext';
import { readFileText } from './readFile';

export interface WeightPreview extends WeightCsv {
  /** Oldest first. */
  newWeighIns: ParsedWeighIn[];
  /** What the user must answer before the rows can be read. */
  ambiguity: ImportError | null;
}

export async function previewWeightImport(
  { database, services }: UserContext,
  file: InputFile,
  options: WeightCsvOptions,
): Promise<WeightPreview> {
  try {
    const csv = parseWeightCsv(readFileText(file), {
      ...options,
      today: toLocalDate(services.clock.now()),
    });
    if (csv.weighIns.length + csv.rowErrors.length === 0)
      throw new ImportError('no_weigh_ins', 'no row has a weight');
    return {
      ...csv,
      newWeighIns: await database.read((db) => listNewWeighIns(db, csv.weighIns)),
      ambiguity: null,
    };
  } catch (error) {
    if (
      error instanceof ImportError &&
      (error.code === 'ambiguous_unit' || error.code === 'ambiguous_date_order')
    )
      return { weighIns: [], rowErrors: [], newWeighIns: [], ambiguity: error };
    throw error;
  }
}

async function listNewWeighIns(db: QueryBuilder, rows: ParsedWeighIn[]): Promise<ParsedWeighIn[]> {
  return selectNewWeighIns(rows, await db.select().from(weighIns));
}

/** Saves the new `rows` in one transaction and returns the changes that undo it. */
export function importWeighIns(
  { database, services: { clock, createId } }: UserContext,
  rows: ParsedWeighIn[],
): Promise<RecordChange[]> {
  return database.write(async (db) => {
    const nowMs = clock.now();
    const changes = (await listNewWeighIns(db, rows)).map((row) =>
      createChange('weigh_in', {
        ...row,
        id: createId(),
        // The default time of a row dated today can be later than now.
        measuredAt: toInstant(Math.min(Date.parse(row.measuredAt), nowMs)),
      }),
    );
    await writeChanges(db, changes, nowMs);
    return changes.map((change) => ({ ...change, record: null }));
  });
}
