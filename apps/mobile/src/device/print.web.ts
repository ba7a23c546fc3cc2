/** In a frame of its own, since expo-print would print the whole app. */
export async function printHtml(html: string) {
  document.getElementById('printout')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'printout', srcdoc: html, hidden: true });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** A browser makes its PDFs in the print dialog. */
export const sharePdf = printHtml;
