import type { Migration } from '../platform/database/schema';
import { initial } from './0001-initial/index';

/** In order. Once a migration has been released it never changes. */
export const migrations: Migration[] = [initial];
