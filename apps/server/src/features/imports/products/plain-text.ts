import { compile } from 'html-to-text';

const HTML = /<\/?[a-z][a-z\d]*[\s/>]|&#?\w+;/i;
const BLOCK = /<(p|br|div|li)\b/i;
/** Far more markup than the longest description needs. */
const MAX_MARKUP = 100_000;

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
    ...['img', 'style', 'script'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

export function toPlainText(written: string): string {
  // WooCommerce writes a line break as \n, often after a real one.
  const text = written.slice(0, MAX_MARKUP).replace(/\n?\\n/g, '\n');
  if (!HTML.test(text)) return text.trim();
  return convert(BLOCK.test(text) ? text : text.replaceAll('\n', '<br>'))
    .replace(/\s+/g, (gap) => gap.match(/\n/g)?.slice(0, 2).join('') ?? ' ')
    .trim();
}
