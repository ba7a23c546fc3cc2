import { canUnlock, unlock } from '@/device/unlock';
import { useSession } from './session';

/** Passes at once unless this device is set to ask. Rejects if the person does not unlock. */
export async function requireUnlock(reason: string) {
  // A device whose passcode has been removed has nothing left to ask for.
  if (!useSession.getState().asksToUnlock || !(await canUnlock())) return;
  if (!(await unlock(reason))) throw new Error('This needs the device to be unlocked.');
}

/** Turning it off takes an unlock too, or it would guard nothing. */
export async function setAsksToUnlock(asksToUnlock: boolean) {
  if (await unlock('Confirm that this is your device')) useSession.setState({ asksToUnlock });
}
