import { PendingScreen } from '../PendingScreen';
import { Stack } from '../stack';

export type PeopleParamList = {
  Household: undefined;
  ResidentAssociation: undefined;
  BuildingLink: undefined;
};

export const peopleScreens = (
  <>
    <Stack.Screen name="Household" component={PendingScreen} />
    <Stack.Screen name="ResidentAssociation" component={PendingScreen} />
    <Stack.Screen name="BuildingLink" component={PendingScreen} />
  </>
);

/** A manager needs no home, so these screens belong to the root stack. */
export type ManagerParamList = {
  ManagedAssociation: { associationId: string };
  CreateAssociation: undefined;
};

export const managerScreens = (
  <>
    <Stack.Screen name="ManagedAssociation" component={PendingScreen} />
    <Stack.Screen name="CreateAssociation" component={PendingScreen} />
  </>
);
