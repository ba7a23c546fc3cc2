import type { Feature } from '../../platform/index';
import { createPromotion, endPromotion, getPromotion, listPromotions, pausePromotion, updatePromotion } from './calls';
import { forTill } from './offers';

export { countUse, promotionsFor } from './offers';
export { loadPromotion } from './records';

export const promotions: Feature = [
  createPromotion,
  updatePromotion,
  pausePromotion,
  endPromotion,
  listPromotions,
  getPromotion,
  forTill,
];
