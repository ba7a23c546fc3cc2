import { printAsync } from 'expo-print';

/** Closing the print sheet rejects on iOS, and is no failure. */
export const printHtml = (html: string) => printAsync({ html }).catch(() => undefined);
