import type { InitialState } from '@react-navigation/native';
import type { AccountOverview } from '@/api/useAccountOverview';

/** The root stack at launch, bottom first. */
export function selectInitialRoutes(
  { homes, invitations, associations }: AccountOverview,
  lastHomeId: string | null,
): InitialState['routes'] {
  const entryCount = homes.length + invitations.length + associations.length;
  if (entryCount === 0) return [{ name: 'AddHub' }];

  const home = entryCount === 1 ? homes[0] : homes.find(({ id }) => id === lastHomeId);
  if (home) return [{ name: 'Home', params: { homeId: home.id } }];

  const associationId = entryCount === 1 ? associations[0]?.id : undefined;
  if (!associationId) return [{ name: 'HomeList' }];
  return [{ name: 'HomeList' }, { name: 'ManagedAssociation', params: { associationId } }];
}
