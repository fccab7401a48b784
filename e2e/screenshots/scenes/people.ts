import type { AssociationDetail, ForwardedAlarm } from '@/api/schema';
import {
  ASSOCIATION_ID,
  buildAssociation,
  buildForwardedAlarm,
  buildUnit,
  buildUnits,
} from '@test/associationFixtures';
import { buildMember, NOW } from '@test/fixtures';
import { EMPTY_HOME, HUB_OFFLINE_HOME } from '../data/home';
import {
  createAccessScenes,
  createRequestScenes,
  EMPTY_LIST,
  type Scene,
  type Scenes,
  type Step,
} from '../scene';

const HOUSEHOLD: Step[] = ['settings.title', 'settings.menu.Household'];
const BUILDING_LINK: Step[] = ['settings.title', 'settings.menu.BuildingLink'];
const RESIDENT: Step[] = ['safety.shortcuts.association'];

const UNITS = [
  buildUnit('3A'),
  buildUnit('3B', 'offline'),
  buildUnit('4A'),
  buildUnit('4B', 'leak'),
];
const ALARMS = [
  buildForwardedAlarm(),
  buildForwardedAlarm({ unitName: '3A', type: 'smoke', isOver: true }),
];

function createManagerScene(
  overrides: Partial<AssociationDetail>,
  steps: Step[] = [],
  alarms: ForwardedAlarm[] = ALARMS,
): Scene {
  const association = buildAssociation({ units: UNITS, ...overrides });
  return {
    steps: [{ pressText: association.name }, ...steps],
    api: {
      listAssociations: { items: [association] },
      getAssociation: association,
      listForwardedAlarms: { items: alarms },
    },
  };
}

export const PEOPLE_SCENES: Scenes = {
  ...createAccessScenes('household', { steps: HOUSEHOLD }),
  ...createRequestScenes('household', ['listMembers', 'listContacts'], { steps: HOUSEHOLD }),
  'household-empty': { steps: HOUSEHOLD, api: { listContacts: EMPTY_LIST } },
  'household-long-names': {
    steps: HOUSEHOLD,
    api: {
      listMembers: {
        items: [
          buildMember({
            displayName: 'Anne-Margrethe Bjørnstad-Kristoffersen',
            email: 'anne-margrethe.bjornstad-kristoffersen@example.com',
          }),
        ],
      },
    },
  },
  'household-invite-sheet': { steps: [...HOUSEHOLD, 'household.invite.title'] },
  'household-contact-sheet': { steps: [...HOUSEHOLD, { pressText: 'Kari Nordmann' }] },

  ...createAccessScenes('resident-join', { steps: RESIDENT }),
  ...createRequestScenes('resident', ['getResidency'], { steps: RESIDENT }),
  resident: {
    steps: RESIDENT,
    api: {
      getResidency: {
        residency: {
          associationId: ASSOCIATION_ID,
          associationName: 'Solbakken borettslag',
          unitName: '4B',
          joinedAt: NOW,
        },
      },
    },
  },

  manager: createManagerScene({}),
  ...createRequestScenes(
    'manager',
    ['getAssociation', 'listForwardedAlarms'],
    createManagerScene({}),
  ),
  'manager-offline': { ...createManagerScene({}), isOffline: true },
  'manager-empty': createManagerScene({ units: [] }, [], []),
  'manager-long-names': createManagerScene({
    name: 'Sameiet Bjørnstjerne Bjørnsons plass 12–18',
    units: [buildUnit('Næringslokale 1. etasje', 'smoke'), ...UNITS],
  }),
  'manager-all-units': createManagerScene({ units: buildUnits(200) }, [
    'association.units.showAll',
  ]),
  'manager-unit-sheet': createManagerScene({}, [{ pressText: '3B' }]),
  'manager-water-check': createManagerScene({}, ['association.waterCheck.open']),
  'manager-settings': createManagerScene({}, ['association.settings.open']),
  'manager-create': { steps: ['dashboard.switchHome', 'homes.associations.create'] },

  ...createAccessScenes('building-link', { steps: BUILDING_LINK }),
  ...createRequestScenes('building-link', ['getBuildingLink'], { steps: BUILDING_LINK }),
  'building-link-empty': { steps: BUILDING_LINK, snapshot: EMPTY_HOME },
  'building-link-hub-offline': { steps: BUILDING_LINK, snapshot: HUB_OFFLINE_HOME },
};
