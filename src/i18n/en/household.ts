export const household = {
  person: {
    you: 'You',
    email: 'Email',
    remove: 'Remove {{name}}',
    limitReached: 'This list is full at {{limit}}. Remove someone to add another.',
  },
  members: { title: 'Members', invited: 'Invited, hasn’t accepted yet' },
  invite: {
    title: 'Invite a member',
    message:
      'Members get alarms, control devices and can unlock the door. They accept by signing in to Varde with this address.',
    submit: 'Send invitation',
    done: 'The invitation is on its way.',
  },
  withdrawInvitation: {
    label: 'Withdraw',
    title: 'Withdraw the invitation?',
    message: '{{name}} will no longer be able to join your home.',
    done: 'The invitation has been withdrawn.',
  },
  removeMember: {
    label: 'Remove member',
    title: 'Remove {{name}}?',
    message:
      'They lose access in Varde at once and get no more alarms. Keys and door codes that they have still work.',
    done: '{{name}} is no longer a member.',
  },
  leave: {
    label: 'Leave home',
    title: 'Leave {{name}}?',
    message:
      'You get no more alarms from it and can’t control its devices. You need a new invitation to come back.',
    done: 'You have left {{name}}.',
  },
  contacts: {
    title: 'Emergency contacts',
    hint: 'If nobody acknowledges a smoke alarm, they get your address by text, one by one.',
    smsUnavailable: {
      title: 'Text messages are unavailable',
      message:
        'This Varde server can’t send them, so contacts aren’t told of smoke. You can still call them from an alarm.',
    },
    empty: {
      title: 'No contacts yet',
      subtitle: 'A neighbour or relative can help. They don’t need Varde.',
    },
    messagedAfter: 'Texted after {{delay}}',
    notMessaged: 'Not texted',
    reorder: 'Reorder',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
    add: 'Add a contact',
    edit: 'Edit contact',
    name: 'Name',
    phone: 'Mobile number',
    phoneHint: 'Outside Norway, start with + and the country code.',
  },
  alarmCentre: {
    available: 'The alarm centre is notified after {{seconds}} seconds.',
    unavailable: 'No alarm centre is connected to this Varde server.',
  },
  testMessage: {
    send: 'Send a test message',
    saveFirst: 'Save before testing',
    done: 'Test message sent. Ask {{name}} if it arrived.',
  },
  deleteContact: {
    label: 'Delete contact',
    title: 'Delete {{name}}?',
    message: 'They are no longer told of smoke in your home.',
    done: '{{name}} is no longer an emergency contact.',
  },
};
