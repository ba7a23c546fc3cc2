export { ContactRows } from './ContactRows';
export { CustomerPicker } from './CustomerPicker';
