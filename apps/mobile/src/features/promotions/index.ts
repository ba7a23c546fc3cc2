export { describeOffer } from './words';
