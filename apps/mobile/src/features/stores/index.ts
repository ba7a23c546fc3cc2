export { StoreSwitcher } from './StoreSwitcher';
