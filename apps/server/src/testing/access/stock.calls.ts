export default {
  'stock.adjust': ['OM', (has) => ({ variantId: has.variant, delta: 1, reason: 'received' })],
  'stock.movements': ['OM', (has) => ({ variantId: has.variant })],
  'stock.recountList': ['OM'],
  'variants.get': ['OMC', (has) => ({ ids: [has.variant] })],
  'variants.lookup': ['OMC', { code: 'MUG' }],
  'variants.bestSellers': ['OMC'],
};
