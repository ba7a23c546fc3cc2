const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

export default {
  'home.summary': ['OMC'],
  'reports.sales': ['OM', JANUARY],
  'reports.product': ['OM', (has) => ({ ...JANUARY, id: has.product })],
  'reports.stock': ['OM'],
  'reports.unsold': ['OM'],
  'reports.exportSales': ['OM', { ...JANUARY, table: 'variants' }],
  'reports.exportProduct': ['OM', (has) => ({ ...JANUARY, id: has.product, table: 'days' })],
  'reports.exportStock': ['OM', { table: 'unsold' }],
};
