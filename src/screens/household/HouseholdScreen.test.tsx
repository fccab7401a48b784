import { screen } from '@testing-library/react-native';
import type { ApiHandlers } from '@test/fakeApi';
import {
  buildMember,
  buildProblem,
  buildSnapshot,
  buildValidationProblem,
  HOME_ID,
  USER_ID,
} from '@test/fixtures';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import type { Role } from '@/api/schema';
import { HouseholdScreen } from './HouseholdScreen';

const member = buildMember();
const invitee = buildMember({
  userId: null,
  displayName: null,
  email: 'new@example.com',
  status: 'invited',
});

function buildContact(name: string, order: number) {
  return { id: `contact-${name}`, homeId: HOME_ID, name, phone: '+4791234567', order };
}

function buildContactList(...names: string[]) {
  return { items: names.map((name, index) => buildContact(name, index + 1)) };
}

function renderHousehold(api: ApiHandlers = {}, role: Role = 'admin') {
  const currentMember = buildMember({ userId: USER_ID, displayName: 'Ingrid Berg', role });
  return renderScreen(HouseholdScreen, {
    snapshot: buildSnapshot({ role }),
    api: {
      listMembers: { items: [currentMember, member, invitee] },
      listContacts: buildContactList('Kari', 'Per'),
      ...api,
    },
  });
}

async function submitInvitation(email: string) {
  await pressButton('Invite a member');
  await fillField('Email', email);
  await pressButton('Send invitation');
}

describe('members', () => {
  it('lists a new invitation as pending', async () => {
    const { api } = await renderHousehold({ listMembers: { items: [member] } });
    api.setHandlers({ inviteMember: invitee, listMembers: { items: [member, invitee] } });

    await submitInvitation(invitee.email);

    expect(api.getRequests('inviteMember')).toMatchObject([{ body: { email: invitee.email } }]);
    expect(screen.getByText('Invited, hasn’t accepted yet')).toBeOnTheScreen();
  });

  it('keeps the email when the invitation is refused', async () => {
    await renderHousehold({ inviteMember: buildProblem('alreadyMember') });

    await submitInvitation(member.email);

    expect(screen.getByText(/already a member/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(member.email);
  });

  it.each([
    ['Remove Ola Berg', 'Remove member', member.id],
    ['Remove new@example.com', 'Withdraw', invitee.id],
  ])('confirms "%s" with "%s"', async (buttonName, confirmLabel, memberId) => {
    const { api } = await renderHousehold({ removeMember: null });

    await pressButton(buttonName);
    await pressButton(confirmLabel);

    expect(api.getRequests('removeMember')).toMatchObject([{ path: { memberId } }]);
  });

  it('keeps the member when the removal is cancelled', async () => {
    const { api } = await renderHousehold();

    await pressButton('Remove Ola Berg');
    await pressButton('Cancel');

    expect(api.getRequests('removeMember')).toEqual([]);
  });

  it('returns a member to the home list after leaving', async () => {
    const { getCurrentRoute } = await renderHousehold({ leaveHome: null }, 'member');

    await pressButton('Leave home');
    await pressButton('Leave home');

    expect(getCurrentRoute().name).toBe('HomeList');
  });
});

describe('emergency contacts', () => {
  it('shows the escalation delay of each contact', async () => {
    await renderHousehold();

    expect(screen.getByRole('button', { name: /Kari/ })).toHaveTextContent(
      /Texted after 1 min(?! 30)/,
    );
    expect(screen.getByRole('button', { name: /Per/ })).toHaveTextContent(
      /Texted after 1 min 30 s/,
    );
  });

  it('adds the first contact', async () => {
    const { api } = await renderHousehold({
      listContacts: { items: [] },
      createContact: buildContact('Kari', 1),
    });

    await pressButton('Add a contact');
    await fillField('Name', 'Kari');
    await fillField('Mobile number', '912 34 567');
    await pressButton('Save');

    expect(api.getRequests('createContact')).toMatchObject([
      { body: { name: 'Kari', phone: '912 34 567' } },
    ]);
  });

  it('repeats the idempotency key when a contact is saved again after a failure', async () => {
    const { api } = await renderHousehold({ listContacts: { items: [] } });
    await pressButton('Add a contact');

    await pressButton('Save');
    await pressButton('Save');

    const keys = api.getRequests('createContact').map(({ body }) => body.idempotencyKey);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('edits a contact', async () => {
    const { api } = await renderHousehold({ updateContact: buildContact('Per', 2) });

    await pressButton(/Per/);
    await fillField('Name', 'Per Nilsen');
    await pressButton('Save');

    expect(api.getRequests('updateContact')).toMatchObject([
      { path: { contactId: 'contact-Per' }, body: { name: 'Per Nilsen' } },
    ]);
  });

  it('shows a validation error for an invalid number', async () => {
    await renderHousehold({
      updateContact: buildValidationProblem({ field: 'phone', code: 'invalidPhone' }),
    });

    await pressButton(/Per/);
    await fillField('Mobile number', '12');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a phone number/);
  });

  it('deletes a contact', async () => {
    const { api } = await renderHousehold();
    api.setHandlers({ deleteContact: null, listContacts: buildContactList('Kari') });

    await pressButton(/Per/);
    await pressButton('Delete contact');
    await pressButton('Delete contact');

    expect(api.getRequests('deleteContact')).toMatchObject([
      { path: { contactId: 'contact-Per' } },
    ]);
    expect(screen.queryByText('Edit contact')).not.toBeOnTheScreen();
  });

  it.each(['Move Per up', 'Move Kari down'])('reorders with "%s"', async (buttonName) => {
    const { api } = await renderHousehold({ reorderContacts: buildContactList('Per', 'Kari') });

    await pressButton('Reorder');
    await pressButton(buttonName);

    expect(api.getRequests('reorderContacts')).toMatchObject([
      { body: { contactIds: ['contact-Per', 'contact-Kari'] } },
    ]);
  });

  it.each([
    [/Test message sent/, null],
    [/couldn’t be sent/, buildProblem('deliveryFailed')],
  ])('reports the outcome of a test message as %s', async (expectedMessage, reply) => {
    await renderHousehold({ sendContactTestMessage: reply });

    await pressButton(/Kari/);
    await pressButton('Send a test message');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('blocks a test message while the number is unsaved', async () => {
    await renderHousehold();

    await pressButton(/Kari/);
    await fillField('Mobile number', '456 78 901');

    expect(screen.getByRole('button', { name: 'Save before testing' })).toBeDisabled();
  });

  it('shows no escalation delay when the server has no SMS channel', async () => {
    await renderHousehold({
      getNotificationChannels: { push: true, sms: false, alarmCentre: false },
    });

    expect(screen.getByText('Text messages are unavailable')).toBeOnTheScreen();
    expect(screen.queryByText(/Texted after/)).not.toBeOnTheScreen();
  });

  it('names the limit in place of the add button', async () => {
    await renderHousehold({ listContacts: buildContactList('A', 'B', 'C', 'D', 'E') });

    expect(screen.getByText(/full at 5/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a contact' })).not.toBeOnTheScreen();
  });
});

describe('read-only states', () => {
  it('shows a member both lists without controls', async () => {
    await renderHousehold({}, 'member');

    expect(screen.getByText('Kari')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Invite|Remove|Add|Reorder|Kari/ }),
    ).not.toBeOnTheScreen();
  });

  it('disables changes while offline', async () => {
    const { socket } = await renderHousehold();

    await socket.setOnline(false);

    for (const name of ['Invite a member', 'Remove Ola Berg', 'Add a contact']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });
});
