export default {
  'stores.update': ['O', { name: 'Other' }],
  'stores.rotateChannelKey': ['O'],
  'stores.setTax': ['O', { pricesIncludeTax: true, rates: [] }],
  'staff.list': ['O'],
  'staff.roles': ['O'],
  'staff.invite': ['O', (has) => ({ email: 'new@example.com', roleId: has.role })],
  'staff.resendInvite': ['O', (has) => ({ id: has.invited })],
  'staff.remove': ['O', (has) => ({ id: has.invited })],
  'staff.setRole': ['O', (has) => ({ id: has.invited, roleId: has.role })],
  'staff.saveRole': ['O', (has) => ({ id: has.role, name: 'Packer', permissions: [] })],
  'staff.deleteRole': ['O', (has) => ({ id: has.role })],
  'activity.list': ['O'],
};
