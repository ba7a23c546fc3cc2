import type { Feature } from '../../platform/index';
import { createStore, rotateChannelKey, setTax } from './commands';
import { myStores } from './memberships';

export { admitChannel, admitMember, loadStore } from './memberships';

export const stores: Feature = [createStore, myStores, rotateChannelKey, setTax];
