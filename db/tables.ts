import type { Tool } from '@/constants/tools';

import { withDatabase } from './database';

export const hasRows = (table: NonNullable<Tool['kept']>['table']) =>
  withDatabase(async (db) => (await db.getFirstAsync(`SELECT 1 FROM ${table} LIMIT 1`)) !== null);
