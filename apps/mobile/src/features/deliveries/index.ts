export { OrderDeliveries } from './OrderDeliveries';
