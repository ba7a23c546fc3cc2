import { renderSVG } from 'uqr';
import { printHtml, type Paper } from '@/device/print';
import { toastFailure } from '@/ui';

class Markup {
  constructor(readonly text: string) {}
}

type Content = Markup | string | number | false | null | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content === null) return '';
  return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** Whatever is put in stays text, unless it was itself made with this. */
export const markup = (parts: TemplateStringsArray, ...contents: Content[]) =>
  new Markup(parts.map((part, at) => part + render(contents[at] ?? null)).join(''));

export const qrCode = (text: string) =>
  markup`<div class="qr">${new Markup(renderSVG(text, { ecc: 'M', border: 2 }))}</div>`;

export interface Printout {
  html: string;
  paper: Paper;
}

export const A4: Paper = { widthMm: 210, heightMm: 297 };

// Black on white, which is all that a thermal printer has.
const COMMON_STYLE = `
  * { box-sizing: border-box; margin: 0 }
  body { font: 10pt/1.35 system-ui, sans-serif; color: #000; font-variant-numeric: tabular-nums; overflow-wrap: anywhere }
  h1 { font-size: 1.5em; line-height: 1.2 }
  h2 { font-size: 1.15em }
  h1, p, td { unicode-bidi: plaintext }
  p { white-space: pre-line }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 0.15em 0; text-align: left; vertical-align: top }
  .figure { padding-left: 0.8em; text-align: right; white-space: nowrap }
  .qr svg { display: block; width: 100% }`;

export const SHEET_STYLE = `
  @page { margin: 18mm }
  header { display: flex; align-items: start; justify-content: space-between; gap: 10mm }
  section { margin-top: 7mm }
  .qr { flex: none; width: 30mm }
  .lines th { border-bottom: 1.5pt solid }
  .lines td { border-bottom: 0.5pt solid #999 }
  .lines th, .lines td { padding-block: 0.5em }`;

export function printout(title: string, paper: Paper, style: string, body: Markup): Printout {
  const css = new Markup(`@page { size: ${paper.widthMm}mm ${paper.heightMm}mm; margin: 0 } ${COMMON_STYLE} ${style}`);
  const head = markup`<meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><style>${css}</style>`;
  return { paper, html: markup`<!doctype html><html><head>${head}</head><body>${body}</body></html>`.text };
}

export const print = ({ html, paper }: Printout) => void printHtml(html, paper).catch(toastFailure);
