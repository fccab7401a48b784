import type { AccountOverview } from '@/api/useAccountOverview';

export type InitialRoute =
  { name: 'Home'; params: { homeId: string } } | { name: 'HomeList' | 'AddHub' };

export function selectInitialRoute(
  { homes, invitations, associations }: AccountOverview,
  lastHomeId: string | null,
): InitialRoute {
  const entryCount = homes.length + invitations.length + associations.length;
  const home = entryCount === 1 ? homes[0] : homes.find(({ id }) => id === lastHomeId);
  if (home) return { name: 'Home', params: { homeId: home.id } };
  return { name: entryCount === 0 ? 'AddHub' : 'HomeList' };
}
