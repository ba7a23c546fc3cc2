export { useSale } from './useSale';
export { TILL_TENDERS } from './words';
export { describeSold } from './useSale';
