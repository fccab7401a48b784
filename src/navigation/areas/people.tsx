import type { PropsWithChildren } from 'react';
import { AssociationProvider } from '@/screens/association/AssociationProvider';
import { AssociationSettingsScreen } from '@/screens/association/manager/AssociationSettingsScreen';
import { CreateAssociationScreen } from '@/screens/association/manager/CreateAssociationScreen';
import { ManagedAssociationScreen } from '@/screens/association/manager/ManagedAssociationScreen';
import { ResidentAssociationScreen } from '@/screens/association/resident/ResidentAssociationScreen';
import { AllUnitsScreen } from '@/screens/association/units/AllUnitsScreen';
import { WaterCheckScreen } from '@/screens/association/units/WaterCheckScreen';
import { BuildingLinkScreen } from '@/screens/buildingLink/BuildingLinkScreen';
import { HouseholdScreen } from '@/screens/household/HouseholdScreen';
import { wrapStackScreen } from '../ScreenErrorBoundary';
import { Stack } from '../stack';

export type PeopleParamList = {
  Household: undefined;
  ResidentAssociation: undefined;
  BuildingLink: undefined;
};

export const peopleScreens = (
  <>
    <Stack.Screen name="Household" component={HouseholdScreen} />
    <Stack.Screen name="ResidentAssociation" component={ResidentAssociationScreen} />
    <Stack.Screen name="BuildingLink" component={BuildingLinkScreen} />
  </>
);

type AssociationParams = { associationId: string };

/** A manager needs no home, so these screens belong to the root stack. */
export type ManagerParamList = {
  CreateAssociation: undefined;
  ManagedAssociation: AssociationParams;
  AssociationUnits: AssociationParams;
  WaterCheck: AssociationParams;
  AssociationSettings: AssociationParams;
};

function wrapAssociationScreen({
  route,
  children,
}: PropsWithChildren<{ route: { params: AssociationParams } }>) {
  return wrapStackScreen({
    children: <AssociationProvider {...route.params}>{children}</AssociationProvider>,
  });
}

export const managerScreens = (
  <>
    <Stack.Screen name="CreateAssociation" component={CreateAssociationScreen} />
    <Stack.Screen
      name="ManagedAssociation"
      component={ManagedAssociationScreen}
      layout={wrapAssociationScreen}
    />
    <Stack.Screen
      name="AssociationUnits"
      component={AllUnitsScreen}
      layout={wrapAssociationScreen}
    />
    <Stack.Screen name="WaterCheck" component={WaterCheckScreen} layout={wrapAssociationScreen} />
    <Stack.Screen
      name="AssociationSettings"
      component={AssociationSettingsScreen}
      layout={wrapAssociationScreen}
    />
  </>
);
