export { ExchangeRefund, Refunds } from './Refunds';
