export { useSale } from './useSale';
export { TILL_TENDERS } from './words';
export { describeSold } from './useSale';
export { ItemSheet } from './draft/parts';
export { startExchange } from './sell/cart';
