import type { Feature } from '../../platform/index';
import { adjustStock } from './commands';
import { getVariants, listMovements, recountList } from './queries';

export { logStockChange, stockChangeEntry } from './activity';
export { StockLedger, type Level } from './ledger';
export { isLowStock, needsRecount } from './queries';
export {
  findVariants,
  listedVariants,
  loadVariants,
  nameOf,
  presentListedVariant,
  presentVariant,
  requireStock,
  stockedVariants,
  type ListedVariantRow,
} from './variants';

export const stock: Feature = [adjustStock, listMovements, recountList, getVariants];
