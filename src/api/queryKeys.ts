import type { HomeResource } from './schema';

/** The first key segment under a home. `home:changed` invalidates by `HomeResource`. */
export type HomeQueryScope = HomeResource | 'livePower' | 'climate';

export const queryKeys = {
  account: ['account'],
  user: ['account', 'user'],
  homeList: ['account', 'homes'],
  invitations: ['account', 'invitations'],
  associationList: ['account', 'associations'],
  notificationChannels: ['notificationChannels'],
  notificationPermission: ['notificationPermission'],
} as const;

export function getHomeKey(homeId: string, scope?: HomeQueryScope) {
  return scope ? ['home', homeId, scope] : ['home', homeId];
}

export function isSnapshotKey(queryKey: readonly unknown[]): boolean {
  return queryKey[0] === 'home' && queryKey[2] === 'snapshot';
}

export function getAssociationKey(associationId: string) {
  return ['association', associationId];
}

/** The home or association that a query belongs to, if any. */
export function getOwnerId([root, id]: readonly unknown[]): string | undefined {
  return root === 'home' || root === 'association' ? String(id) : undefined;
}
