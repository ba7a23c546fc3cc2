import type { Notification } from '@retail-merchant/core/notifications';

export type AlertTarget = Pick<Notification, 'storeId' | 'kind' | 'refId'>;

/** The device's own notifications. Where any of this fails, the alert is still in the app's list. */
export interface Notifier {
  permission(): Promise<'granted' | 'denied' | 'undetermined' | 'unsupported'>;
  ask(): Promise<void>;
  show(alert: { title: string; body: string; target: AlertTarget }): Promise<void>;
  /** Gives a function to stop listening. */
  onTap(open: (target: AlertTarget) => void): () => void;
  /** Null where this build cannot be pushed to. */
  pushToken(): Promise<string | null>;
}
