export { usePeriod } from './usePeriod';
