import type { Feature } from '../../platform/index';
import { bestSellers } from './best-sellers';
import { homeSummary } from './home';
import { productReport } from './product';
import { promotionPerformance } from './promotion';
import { salesReport } from './sales';
import { spreadsheets } from './spreadsheets';
import { stockReport, unsoldReport } from './stock';
import { keepTotals } from './totals';

export { findWrongTotals } from './recount';

export const reports: Feature = [
  ...keepTotals,
  homeSummary,
  bestSellers,
  promotionPerformance,
  salesReport,
  productReport,
  stockReport,
  unsoldReport,
  ...spreadsheets,
];
