const supplierOf = async ({ shop }) => (await shop.call('suppliers.save', { name: 'Potter' })).id;
const linesOf = (has) => [{ variantId: has.variant, qty: 1 }];
const draftOf = async (has) => ({
  id: (await has.shop.call('purchases.save', { supplierId: null, lines: linesOf(has) })).id,
});

export default {
  'suggestions.list': ['OM'],
  'suggestions.count': ['OM'],
  'suggestions.export': ['OM'],
  'suggestions.plan': ['OM'],
  'suggestions.compareLevels': ['OM', { leadDays: 7, everyDays: 7 }],
  'suggestions.setPlan': ['OM', { plan: null }],
  'suppliers.list': ['OM'],
  'suppliers.save': ['OM', async (has) => ({ id: await supplierOf(has), name: 'Weaver' })],
  'suppliers.remove': ['OM', async (has) => ({ id: await supplierOf(has) })],
  'suppliers.assign': ['OM', async (has) => ({ id: await supplierOf(has), variantId: has.variant })],
  'purchases.list': ['OM'],
  'purchases.draft': ['OM'],
  'purchases.save': ['OM', (has) => ({ supplierId: null, lines: linesOf(has) })],
  'purchases.get': ['OM', draftOf],
  'purchases.share': ['OM', draftOf],
  'purchases.place': ['OM', draftOf],
  'purchases.close': ['OM', draftOf],
  'purchases.receive': ['OM', async (has) => ({ ...(await draftOf(has)), lines: linesOf(has) })],
};
