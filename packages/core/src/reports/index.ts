import { homeCalls } from './home';
import { salesReportCalls } from './sales';

export type { HomeSummary } from './home';
export * from './sales';

export const reportCalls = { ...homeCalls, ...salesReportCalls };
