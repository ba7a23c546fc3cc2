import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useBrowserExitGuard } from '@/device/browser-exits';
import { confirm } from './dialogs';

/** Asks before an edited form is left. Gives a function to leave through once it is saved. */
export function useLeaveGuard(isEdited: boolean) {
  const navigation = useNavigation();
  const isFree = useRef(false);

  async function mayLeave() {
    const question = { title: 'Discard your changes?', message: 'What you have typed here is not saved.' };
    isFree.current ||= await confirm({ ...question, yes: 'Discard', no: 'Keep editing', danger: true });
    return isFree.current;
  }

  useBrowserExitGuard(useIsFocused() && isEdited, mayLeave);
  usePreventRemove(isEdited, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  return (leave: () => void) => {
    isFree.current = true;
    leave();
  };
}
