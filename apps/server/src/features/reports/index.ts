import type { Feature } from '../../platform/index';
import { bestSellers } from './best-sellers';
import { homeSummary } from './home';
import { promotionPerformance } from './promotion';
import { keepTotals } from './totals';

export const reports: Feature = [keepTotals, homeSummary, bestSellers, promotionPerformance];
