import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

const INPUT_DIRECTORY = 'server/api/records';
const OUTPUT_PATH = 'lib/domain/transfer/recordSchemas.generated.json';

const schemaByName = new Map(
  readdirSync(INPUT_DIRECTORY).flatMap((fileName) =>
    Object.entries(parse(readFileSync(join(INPUT_DIRECTORY, fileName), 'utf8')).components.schemas),
  ),
);

/** Converts "WeighInData" to "weigh_in". */
function getRecordType(schemaName: string): string {
  return schemaName
    .replace(/Data$/, '')
    .replace(/\B[A-Z]/g, '_$&')
    .toLowerCase();
}

function inlineReference(_key: string, value: { $ref?: string } | null): unknown {
  return value?.$ref ? schemaByName.get(value.$ref.replace(/.*\//, '')) : value;
}

const recordSchemas = [...schemaByName]
  .filter(([name]) => name.endsWith('Data'))
  .map(([name, schema]) => [getRecordType(name), schema]);

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(Object.fromEntries(recordSchemas), inlineReference, 2)}\n`,
);
