import type { Feature } from '../../platform/index';
import { commands } from './commands';
import { allowForLateSale } from './late-sales';
import { queries } from './queries';

export const stocktake: Feature = [...commands, ...queries, allowForLateSale];
