import { screen } from '@testing-library/react-native';
import { ASSOCIATION_ID, buildAssociation } from '@test/associationFixtures';
import { USER_ID } from '@test/fixtures';
import { fillField, pressButton } from '@test/interactions';
import { renderAssociation } from '@test/renderAssociation';
import { renderScreen } from '@test/renderScreen';
import { CreateAssociationScreen } from './CreateAssociationScreen';

const otherManager = { userId: 'user-2', email: 'marit@example.com', displayName: '' };
const managers = [...buildAssociation().managers, otherManager];

async function renderSettings(...options: Parameters<typeof renderAssociation>) {
  const environment = await renderAssociation(...options);
  await pressButton('Manage');
  return environment;
}

describe('CreateAssociationScreen', () => {
  it('opens the association that it created', async () => {
    const { getCurrentRoute } = await renderScreen(CreateAssociationScreen, {
      isInHome: false,
      api: { createAssociation: buildAssociation() },
    });

    await fillField('Association name', 'Solbakken borettslag');
    await pressButton('Create association');

    expect(getCurrentRoute()).toEqual({
      name: 'ManagedAssociation',
      params: { associationId: ASSOCIATION_ID },
    });
  });
});

describe('AssociationSettingsScreen', () => {
  it('shows the new join code after replacing it', async () => {
    const { api } = await renderSettings();
    const association = buildAssociation({ joinCode: 'ABCD2345' });
    api.setHandlers({ replaceJoinCode: association, getAssociation: association });

    await pressButton('Replace code');
    await pressButton('Replace code');

    expect(screen.getByText('ABCD-2345')).toBeOnTheScreen();
  });

  it('adds a manager by email', async () => {
    const { api } = await renderSettings({}, { addManager: otherManager });

    await pressButton('Add a manager');
    await fillField('Email', otherManager.email);
    await pressButton('Add manager');

    expect(api.getRequests('addManager')).toMatchObject([{ body: { email: otherManager.email } }]);
  });

  it('removes another manager', async () => {
    const { api } = await renderSettings({ managers }, { removeManager: null });

    await pressButton('Remove marit@example.com');
    await pressButton('Remove manager');

    expect(api.getRequests('removeManager')).toMatchObject([{ path: { userId: 'user-2' } }]);
  });

  it('returns to the home list after the user resigns', async () => {
    const { api, getCurrentRoute } = await renderSettings({ managers }, { removeManager: null });

    await pressButton('Step down as manager');
    await pressButton('Step down as manager');

    expect(api.getRequests('removeManager')).toMatchObject([{ path: { userId: USER_ID } }]);
    expect(getCurrentRoute().name).toBe('HomeList');
  });

  it('offers no way to remove the last manager', async () => {
    await renderSettings();

    expect(screen.getByText('Ingrid Berg')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Step down|Remove/ })).not.toBeOnTheScreen();
  });

  it('returns to the home list after deleting the association', async () => {
    const { api, getCurrentRoute } = await renderSettings({}, { deleteAssociation: null });

    await pressButton('Delete association');
    await pressButton('Delete association');

    expect(api.getRequests('deleteAssociation')).toHaveLength(1);
    expect(getCurrentRoute().name).toBe('HomeList');
  });

  it('disables changes while offline', async () => {
    const { socket } = await renderSettings({ managers });

    await socket.setOnline(false);

    for (const name of ['Replace code', 'Add a manager', /Remove marit/, 'Delete association']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });
});
