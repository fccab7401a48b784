import type { AssociationDetail } from '@/api/schema';
import { managerScreens } from '@/navigation/areas/people';
import { AssociationRow } from '@/screens/association/AssociationRow';
import { buildAssociation } from './associationFixtures';
import type { ApiHandlers } from './fakeApi';
import { pressButton } from './interactions';
import { renderScreen } from './renderScreen';

/** Opens the manager's overview through its route, with the other manager screens registered. */
export async function renderAssociation(
  overrides: Partial<AssociationDetail> = {},
  api: ApiHandlers = {},
) {
  const association = buildAssociation(overrides);
  const environment = await renderScreen(() => <AssociationRow association={association} />, {
    isInHome: false,
    screens: managerScreens,
    api: { getAssociation: association, listForwardedAlarms: { items: [] }, ...api },
  });
  await pressButton(new RegExp(association.name));
  return environment;
}
