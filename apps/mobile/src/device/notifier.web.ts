import type { AlertTarget, Notifier } from './notifier-types';

let open: ((target: AlertTarget) => void) | undefined;

export const notifier: Notifier = {
  async permission() {
    if (!('Notification' in window) || !isSecureContext) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  ask: async () => void (await Notification.requestPermission()),
  async show({ title, body, target }) {
    new Notification(title, { body, tag: target.refId }).onclick = () => {
      window.focus();
      open?.(target);
    };
  },
  onTap(listener) {
    open = listener;
    return () => (open = undefined);
  },
  pushToken: async () => null,
};
