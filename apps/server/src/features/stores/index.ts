import type { Feature } from '../../platform/index';
import { listActivity } from './activity';
import { createStore } from './create';
import { acceptInvitation, getInvitation, invite, joinOnSignUp, mailInvitation, resendInvite } from './invitations';
import { myStores } from './memberships';
import { deleteRole, listRoles, saveRole } from './roles';
import { rotateChannelKey, setTax, updateSettings } from './settings';
import { leaveStores, listStaff, removeMember, setRole } from './staff';

export { logActivity } from './activity';
export { updateStore } from './settings';
export { nameOfMember } from './staff';
export { admitChannel, admitMember, loadStore } from './memberships';

export const stores: Feature = [
  createStore,
  myStores,
  updateSettings,
  rotateChannelKey,
  setTax,
  listRoles,
  saveRole,
  deleteRole,
  listStaff,
  setRole,
  removeMember,
  leaveStores,
  invite,
  resendInvite,
  mailInvitation,
  getInvitation,
  acceptInvitation,
  joinOnSignUp,
  listActivity,
];
