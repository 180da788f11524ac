import { z } from 'zod';
import type { Camp, RecordOf, RecordType } from '@/types/records';
import { countCampDays } from '../camp/camp';
import { toInstant } from '../common/dates';
import { MAX_SESSION_SEC } from '../common/limits';
import { isInRange, type Range } from '../common/numbers';
import type { BackupRecord } from './backupFormat';
import { ImportError } from './importError';
import RECORD_SCHEMAS from './recordSchemas.generated.json';

// The server enforces the same years.
const YEAR_RANGE: Range = { min: 1900, max: 9998 };
// Longer than the camp form allows, and short enough for screens that list a camp's weeks.
const MAX_RESTORED_CAMP_DAYS = 730;

const localDateSchema = z.iso.date();
const envelopeSchema = z.object({
  type: z.enum(Object.keys(RECORD_SCHEMAS) as RecordType[]),
  id: z.string().regex(/^[\w-]{1,64}$/),
  updatedAt: z.int().min(1).max(Date.UTC(YEAR_RANGE.max, 0)),
  data: z.unknown(),
});

/** Rules that a JSON schema cannot state. Each returns the name of the invalid field, or false. */
const EXTRA_CHECKS: { [T in RecordType]?: (record: RecordOf<T>) => string | false } = {
  readiness: ({ id, localDate }) => id !== localDate && 'id',
  nutrition_target: ({ id }) => !localDateSchema.safeParse(id).success && 'id',
  camp: findInvalidCampDate,
  route: ({ segments }) => !segments.every((points) => points.every(isValidPoint)) && 'segments',
};

const dataSchemaByType = new Map<RecordType, z.ZodType>();

/**
 * Throws ImportError for an invalid record. Returns null instead when the server had already
 * refused it: that is not damage to the file, and must not block the rest of the backup.
 */
export function validateRecord(value: unknown, recordNumber: number): BackupRecord | null {
  try {
    return parseRecord(value, recordNumber);
  } catch (error) {
    if (error instanceof ImportError && (value as BackupRecord | null)?.isRejected) return null;
    throw error;
  }
}

/** Checks `value` against the API contract. An absent optional field becomes null, and an unknown one is dropped. */
function parseRecord(value: unknown, recordNumber: number): BackupRecord {
  function rejectField(field: string): never {
    throw new ImportError('invalid_record', `record ${recordNumber} has an invalid ${field}`, {
      recordNumber,
      field,
    });
  }
  function parseValue<T>(schema: z.ZodType<T>, input: unknown): T {
    const result = schema.safeParse(input);
    return result.success
      ? result.data
      : rejectField(String(result.error.issues[0]?.path[0] ?? 'data'));
  }

  const envelope = parseValue(envelopeSchema, value);
  const { type, id } = envelope;
  const fields = parseValue(getDataSchema(type), envelope.data) as BackupRecord['data'];
  const data: BackupRecord['data'] = {};
  for (const [name, { format }] of Object.entries<{ type: string; format?: string }>(
    RECORD_SCHEMAS[type].properties,
  )) {
    const field = fields[name] ?? null;
    const isDate = typeof field === 'string' && format?.startsWith('date');
    if (isDate && !isInRange(Number(field.slice(0, 4)), YEAR_RANGE)) rejectField(name);
    // Instants are sorted as text, so they all take one form.
    data[name] = isDate && format === 'date-time' ? toInstant(Date.parse(field)) : field;
  }
  const invalidField = EXTRA_CHECKS[type]?.({ ...data, id } as never);
  return invalidField ? rejectField(invalidField) : { ...envelope, data };
}

function getDataSchema(type: RecordType): z.ZodType {
  const schema =
    dataSchemaByType.get(type) ??
    z.fromJSONSchema(RECORD_SCHEMAS[type] as z.core.JSONSchema.JSONSchema, {
      defaultTarget: 'openapi-3.0',
    });
  dataSchemaByType.set(type, schema);
  return schema;
}

function findInvalidCampDate(camp: Camp): string | false {
  if (camp.weighInDate < camp.startDate || camp.weighInDate > camp.fightDate) return 'weighInDate';
  return countCampDays(camp) > MAX_RESTORED_CAMP_DAYS && 'fightDate';
}

function isValidPoint([lat, lon, offsetSec]: (number | null)[]): boolean {
  return (
    Math.abs(lat ?? NaN) <= 90 &&
    Math.abs(lon ?? NaN) <= 180 &&
    Math.abs(offsetSec ?? NaN) <= MAX_SESSION_SEC
  );
}
