import { screen } from '@testing-library/react-native';
import { ASSOCIATION_ID, buildAssociation, buildUnit } from '@test/associationFixtures';
import { buildHub, buildProblem, buildSnapshot, NOW } from '@test/fixtures';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import type { EnvironmentOptions } from '@test/testEnvironment';
import type { Residency } from '@/api/schema';
import { ResidentAssociationScreen } from './ResidentAssociationScreen';

const residency = {
  associationId: ASSOCIATION_ID,
  associationName: 'Solbakken borettslag',
  unitName: '4B',
  joinedAt: NOW,
};

function renderResidency(
  currentResidency: Residency | null,
  { snapshot, api }: EnvironmentOptions = {},
) {
  return renderScreen(ResidentAssociationScreen, {
    snapshot,
    api: { getResidency: { residency: currentResidency }, ...api },
  });
}

async function submitJoinForm() {
  await fillField('Join code', '7k3m-9qxt');
  await fillField('Unit name', '4B');
  await pressButton('Join association');
}

describe('ResidentAssociationScreen', () => {
  it('lists what is and is not shared before joining', async () => {
    await renderResidency(null);

    expect(screen.getByText(/Managers see the room, the time/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'What is never shared' })).toBeOnTheScreen();
  });

  it('joins with a code and a unit name', async () => {
    const { api } = await renderResidency(null);
    api.setHandlers({ joinAssociation: residency, getResidency: { residency } });

    await submitJoinForm();

    expect(api.getRequests('joinAssociation')).toMatchObject([
      { body: { joinCode: '7k3m-9qxt', unitName: '4B' } },
    ]);
    expect(screen.getByText('Your unit: 4B')).toBeOnTheScreen();
  });

  it.each([
    ['joinCodeUnknown', /No association has this code/],
    ['unitNameTaken', /already uses this unit name/],
    ['limitExceeded', /limit of 1,000 units/],
  ] as const)('explains %s and keeps the input', async (code, expectedMessage) => {
    await renderResidency(null, { api: { joinAssociation: buildProblem(code) } });

    await submitJoinForm();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('7k3m-9qxt');
  });

  it('shows the join form after leaving', async () => {
    const { api } = await renderResidency(residency);
    api.setHandlers({ leaveAssociation: null, getResidency: { residency: null } });

    await pressButton('Leave association');
    await pressButton('Leave association');

    expect(screen.getByLabelText('Join code')).toBeOnTheScreen();
  });

  it('warns that alarms are not forwarded while the hub is offline', async () => {
    await renderResidency(residency, {
      snapshot: buildSnapshot({ hub: buildHub({ online: false }) }),
    });

    expect(screen.getByText(/Your alarms don’t reach the association/)).toBeOnTheScreen();
  });

  it.each([
    ['Join association', null],
    ['Leave association', residency],
  ])('hides %s from a member', async (name, currentResidency) => {
    await renderResidency(currentResidency, { snapshot: buildSnapshot({ role: 'member' }) });

    expect(screen.getByText(/home’s admin/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  it('links a manager to the association and names its alarm', async () => {
    const association = buildAssociation({ units: [buildUnit('3B', 'leak')] });
    const { getCurrentRoute } = await renderResidency(residency, {
      api: { listAssociations: { items: [association] }, getAssociation: association },
    });

    await pressButton(/Leak in 3B/);

    expect(getCurrentRoute().name).toBe('ManagedAssociation');
  });
});
