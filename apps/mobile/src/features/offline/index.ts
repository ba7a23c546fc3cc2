export { ConnectionBanner } from './ConnectionBanner';
export { WaitingNotice } from './WaitingNotice';
