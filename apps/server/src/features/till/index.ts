import type { Feature } from '../../platform/index';
import { heldCashCalls } from './held-cash';
import { labelBars } from './labels';
import { shiftCalls } from './shifts';
import { followTakings } from './takings';

export const till: Feature = [...shiftCalls, ...heldCashCalls, ...followTakings, labelBars];
