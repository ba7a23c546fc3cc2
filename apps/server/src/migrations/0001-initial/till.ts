import type { Schema } from '../../platform/database/schema';

export async function tillTables(_schema: Schema) {}
