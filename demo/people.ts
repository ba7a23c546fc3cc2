// Everyone here is made up. The numbers are in the range kept for fiction.
import { callerFor } from '../bench/caller';

export const PASSWORD = 'demo-password';
export const ROLES = ['Owner', 'Manager', 'Clerk', 'Driver'] as const;
export type Role = (typeof ROLES)[number];
export const emailOf = (role: Role) => `${role.toLowerCase()}@example.com`;

const STAFF_NAMES: Record<Role, string> = { Owner: 'Olive', Manager: 'Mateo', Clerk: 'Cleo', Driver: 'Dev' };
export const TIME_ZONE = 'America/Chicago';

const GIVEN_NAMES = 'Ana Ben Chloe Darius Elena Farid Grace Hiro Imani Jonas Keiko Liam Maya Noor Oscar Priya'.split(
  ' ',
);
const STREETS = ['Alder Street', 'Birch Avenue', 'Canal Road', 'Dover Place', 'Elm Court'];
export const SHOPPERS = Array.from({ length: 48 }, (_, at) => ({
  customer: {
    name: `${GIVEN_NAMES[at % GIVEN_NAMES.length]} ${'KMRST'[at % 5]}.`,
    phone: `+1312555${String(100 + at).padStart(4, '0')}`,
  },
  address: `${12 + 7 * at} ${STREETS[at % STREETS.length]}`,
}));

export async function hireStaff(serverUrl: string) {
  const signUp = (role: Role, inviteCode?: string) =>
    callerFor({ serverUrl }).call('auth.signUp', {
      email: emailOf(role),
      password: PASSWORD,
      name: STAFF_NAMES[role],
      inviteCode,
    });
  const { token } = await signUp('Owner');
  const details = { name: 'Harbour Goods', currency: 'USD', timezone: TIME_ZONE, address: '4 Pier Street, Chicago' };
  const store = await callerFor({ serverUrl, token }).call('stores.create', details);
  const owner = callerFor({ serverUrl, token, storeId: store.id });
  for (const { id, name } of (await owner.call('staff.roles', {})).items) {
    const role = ROLES.find((each) => each === name && each !== 'Owner');
    if (role) await signUp(role, (await owner.call('staff.invite', { email: emailOf(role), roleId: id })).inviteCode);
  }
}

/** A caller for each role, and one for the shoppers' channel. */
export async function signInEveryone(serverUrl: string) {
  async function signIn(role: Role) {
    const { token, userId } = await callerFor({ serverUrl }).call('auth.signIn', {
      email: emailOf(role),
      password: PASSWORD,
    });
    const [first] = (await callerFor({ serverUrl, token }).call('stores.mine', {})).items;
    if (!first) throw new Error(`The demo's ${role} no longer belongs to a store.`);
    return {
      ...callerFor({ serverUrl, token, storeId: first.store.id }),
      userId,
      storeId: first.store.id,
      memberId: first.member.id,
    };
  }
  const [owner, manager, clerk, driver] = await Promise.all([
    signIn('Owner'),
    signIn('Manager'),
    signIn('Clerk'),
    signIn('Driver'),
  ]);
  const { key } = await owner.call('stores.rotateChannelKey', {});
  return { owner, manager, clerk, driver, channel: callerFor({ serverUrl, token: key }), storeId: owner.storeId };
}

export type Cast = Awaited<ReturnType<typeof signInEveryone>>;
