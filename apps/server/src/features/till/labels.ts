import { setImmediate as letOthersRun } from 'node:timers/promises';
import { handle, wholeList } from '../../platform/index';

/** Encoded here, since the library is as large as the whole app. */
export const labelBars = handle('labels.bars', async (_, { codes }) => {
  const { toSVG } = await import('bwip-js/node');
  const items = [];
  for (const code of codes) {
    items.push({ code, svg: toSVG({ bcid: 'code128', text: code, scale: 1 }) });
    await letOthersRun();
  }
  return wholeList(items);
});
