import type { CallerIndex } from './callerSync';

export const CALLER_PERMISSIONS = ['screening', 'overlay', 'notifications', 'contacts'] as const;
export type CallerPermission = (typeof CALLER_PERMISSIONS)[number];

/** Shows a card while its number is calling. */
export interface CallerCard extends CallerIndex {
  permissions(): Promise<Record<CallerPermission, boolean>>;
  /** May resolve before the user has answered on a system page. */
  ask(permission: CallerPermission): Promise<unknown>;
  /** Makes the channel of the lock screen's notification, under the name that system settings show. */
  prepare(channelName: string): Promise<unknown>;
}
