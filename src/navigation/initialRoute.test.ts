import { buildHomeSummary, buildInvitation, buildUser } from '@test/fixtures';
import { selectInitialRoutes } from './initialRoute';

const apartment = buildHomeSummary({ id: 'apartment' });
const cabin = buildHomeSummary({ id: 'cabin' });
const invitations = [buildInvitation()];
const associations = [{ id: 'association-1', name: 'Lia', joinCode: 'ABCD1234', managerIds: [] }];
const HOME_LIST = [{ name: 'HomeList' }];
const ASSOCIATION = [
  ...HOME_LIST,
  { name: 'ManagedAssociation', params: { associationId: 'association-1' } },
];
const CABIN = [{ name: 'Home', params: { homeId: 'cabin' } }];

describe('selectInitialRoutes', () => {
  it.each([
    ['Add hub for a user with nothing', {}, null, [{ name: 'AddHub' }]],
    ['the list for an invitee with no home', { invitations }, null, HOME_LIST],
    ['the only association of a manager with no home', { associations }, null, ASSOCIATION],
    ['the only home', { homes: [cabin] }, null, CABIN],
    ['the list for a home and an invitation', { homes: [cabin], invitations }, null, HOME_LIST],
    ['the last opened home', { homes: [apartment, cabin] }, 'cabin', CABIN],
    ['the list when the last home is gone', { homes: [apartment, cabin] }, 'removed', HOME_LIST],
  ])('selects %s', (_name, entries, lastHomeId, expectedRoutes) => {
    const overview = {
      user: buildUser(),
      homes: [],
      invitations: [],
      associations: [],
      ...entries,
    };

    expect(selectInitialRoutes(overview, lastHomeId)).toEqual(expectedRoutes);
  });
});
