export { ProductPicture, StockNote, VariantRow } from './parts';
export { NoMatch, useVariantFinder } from './variant-finder';
