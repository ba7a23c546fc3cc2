export { StoreLayout as default } from '@/features/shell/StoreLayout';

// A screen that is opened by its URL has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
