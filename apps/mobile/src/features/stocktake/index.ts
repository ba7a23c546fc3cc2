export { StartStocktake } from './StartStocktake';
