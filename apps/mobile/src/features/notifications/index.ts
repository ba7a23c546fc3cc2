export { AlertsButton, LiveAlerts } from './live';
