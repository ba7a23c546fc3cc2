async function opened({ shop }) {
  const [latest] = (await shop.call('stocktakes.list', {})).items;
  return { id: (latest ?? (await shop.call('stocktakes.start', {}))).id };
}

export default {
  'stocktakes.start': ['OM'],
  'stocktakes.list': ['OM'],
  'stocktakes.get': ['OM', opened],
  'stocktakes.lines': ['OM', async (has) => ({ ...(await opened(has)), show: 'uncounted' })],
  'stocktakes.count': ['OM', async (has) => ({ ...(await opened(has)), variantId: has.variant, units: 1 })],
  'stocktakes.apply': ['OM', opened],
  'stocktakes.discard': ['OM', opened],
};
