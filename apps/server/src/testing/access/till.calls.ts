export default {
  'till.open': ['OMC', { floatCents: 100 }],
  'till.payIn': ['OMC', { amountCents: 100, note: 'Coins' }],
  'till.payOut': ['OM', { amountCents: 100, note: 'Milk' }],
  'till.close': ['OMC', { countedCents: 100 }],
  'till.current': ['OMC'],
  'till.shifts': ['OM'],
  'till.heldCash': ['OMCD'],
  'till.takeHandover': ['OMC', (has) => ({ memberId: has.invited })],
  'labels.bars': ['OMC', { codes: ['MUG'] }],
  'receipts.send': ['OMC', (has) => ({ orderId: has.sale })],
};
