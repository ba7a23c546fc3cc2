import type { Schema } from '../../platform/database/schema';

export async function purchasingTables(_schema: Schema) {}
