export { OwnHeldCash } from './held-cash';
