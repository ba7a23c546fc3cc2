import type { Schema } from '../../platform/database/schema';

export async function stocktakeTables(_schema: Schema) {}
