import { buildHomeSummary, buildInvitation, buildUser } from '@test/fixtures';
import { selectInitialRoute } from './initialRoute';

const apartment = buildHomeSummary({ id: 'apartment' });
const cabin = buildHomeSummary({ id: 'cabin' });
const invitations = [buildInvitation()];
const associations = [{ id: 'association-1', name: 'Lia', joinCode: 'ABCD1234', managerIds: [] }];
const HOME_LIST = { name: 'HomeList' };
const CABIN = { name: 'Home', params: { homeId: 'cabin' } };

describe('selectInitialRoute', () => {
  it.each([
    ['Add hub for a user with nothing', {}, null, { name: 'AddHub' }],
    ['the list for an invitee with no home', { invitations }, null, HOME_LIST],
    ['the list for a manager with no home', { associations }, null, HOME_LIST],
    ['the only home', { homes: [cabin] }, null, CABIN],
    ['the list for a home and an invitation', { homes: [cabin], invitations }, null, HOME_LIST],
    ['the last opened home', { homes: [apartment, cabin] }, 'cabin', CABIN],
    ['the list when the last home is gone', { homes: [apartment, cabin] }, 'removed', HOME_LIST],
  ])('selects %s', (_name, entries, lastHomeId, expectedRoute) => {
    const overview = {
      user: buildUser(),
      homes: [],
      invitations: [],
      associations: [],
      ...entries,
    };

    expect(selectInitialRoute(overview, lastHomeId)).toEqual(expectedRoute);
  });
});
