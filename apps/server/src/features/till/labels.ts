import { setImmediate as letOthersRun } from 'node:timers/promises';
import { handle, wholeList } from '../../platform/index';

/** Encoded here, since the library is as large as the whole app. */
export const labelBars = handle('labels.bars', async (_, { codes }) => {
  const { default: bwip } = await import('bwip-js/node');
  const items = [];
  for (const code of codes) {
    const widths = bwip.raw('code128', code).flatMap((symbol) => ('sbs' in symbol ? symbol.sbs : []));
    items.push({ code, widths });
    await letOthersRun();
  }
  return wholeList(items);
});
