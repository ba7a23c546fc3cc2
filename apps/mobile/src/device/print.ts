import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface Paper {
  widthMm: number;
  heightMm: number;
}

const POINTS_PER_MM = 72 / 25.4;
const sizeOf = (paper?: Paper) =>
  paper && { width: Math.round(paper.widthMm * POINTS_PER_MM), height: Math.round(paper.heightMm * POINTS_PER_MM) };

/** Closing the print sheet rejects on iOS, and is no failure. */
export const printHtml = (html: string, paper?: Paper) =>
  printAsync({ html, ...sizeOf(paper) }).catch((error: Error & { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });

export async function sharePdf(html: string, paper: Paper) {
  const { uri } = await printToFileAsync({ html, ...sizeOf(paper) });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
