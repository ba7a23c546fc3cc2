export { AlertsButton, LiveAlerts } from './live';
export { AlertPreferences } from './AlertPreferences';
export { AlertPermissionBanner } from './permission';
