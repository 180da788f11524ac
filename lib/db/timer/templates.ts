import { sql } from 'drizzle-orm';
import type { Template } from '@/types/records';
import type { QueryBuilder } from '../database';
import { templates } from '../schema/timer';

export function listTemplates(db: QueryBuilder): Promise<Template[]> {
  return db
    .select()
    .from(templates)
    .orderBy(sql`${templates.name} collate nocase`, templates.id);
}
