import type { Feature } from '../../platform/index';
import { keepDemand } from './demand';
import { workOutForecasts } from './forecasts';
import { planCalls } from './plan';
import { purchaseQueries } from './purchase-records';
import { purchaseCommands } from './purchases';
import { suggestionQueries } from './suggestions';
import { supplierCalls } from './suppliers';

export const purchasing: Feature = [
  ...keepDemand,
  workOutForecasts,
  ...suggestionQueries,
  ...planCalls,
  ...supplierCalls,
  ...purchaseQueries,
  ...purchaseCommands,
];
