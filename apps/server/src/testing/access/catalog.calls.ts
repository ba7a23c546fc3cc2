import { formWith } from '../shop';
import { picture } from './samples';

export default {
  'photos.upload': ['OM', () => formWith(picture)],
  'photos.get': ['OMC', (has) => ({ id: has.photo })],
  'customers.list': ['OMC'],
  'customers.get': ['OMC', (has) => ({ id: has.customer })],
  'customers.points': ['OMC', (has) => ({ id: has.customer })],
  'customers.save': ['OMC', (has) => ({ id: has.customer, name: 'Ann' })],
  'products.create': ['OM', { name: 'Cap', variants: [{ sku: 'CAP', priceCents: 1 }] }],
  'products.update': [
    'OM',
    (has) => ({ id: has.product, name: 'Cup', variants: [{ id: has.variant, sku: 'CUP', priceCents: 1 }] }),
  ],
  'products.archive': ['OM', (has) => ({ ids: [has.product] })],
  'products.restore': ['OM', (has) => ({ ids: [has.product] })],
  'products.get': ['OMC', (has) => ({ id: has.product })],
  'products.list': ['OMC'],
  'products.categories': ['OMC'],
  'products.ids': ['OM'],
  'products.change': ['OM', (has) => ({ ids: [has.product], change: { kind: 'priceByPercent', percent: 5 } })],
  'catalog.changes': ['OMC'],
  'customers.setConsent': ['OMC', (has) => ({ id: has.customer, acceptsOffers: true })],
};
