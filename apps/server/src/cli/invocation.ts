import type { Settings } from '../platform/settings';

export interface Invocation {
  settings: Settings;
  argument: string;
  force: boolean;
}
