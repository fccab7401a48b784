export const association = {
  title: 'Association',
  accessLost: {
    title: 'You no longer manage this association',
    message: 'It was deleted, or you were removed as a manager.',
    action: 'Go to your homes',
  },
  create: {
    title: 'New association',
    name: 'Association name',
    nameHint: 'Residents see it when they join. You become its first manager.',
    submit: 'Create association',
    featuresTitle: 'How it works',
    features: {
      alarms: {
        title: 'You hear of leaks and smoke',
        subtitle: 'With unit, room and time, from every home that joins with your code',
      },
      sirens: {
        title: 'Detectors sound together',
        subtitle: 'Smoke in one unit warns all the others, so make one association per building',
      },
      privacy: { title: 'Homes stay private', subtitle: 'Managers can’t see or control devices' },
    },
  },
  alarmTitles: { leak: 'Leak in {{name}}', smoke: 'Smoke in {{name}}' },
  banner: {
    okCount_one: '{{okCount, number}} of 1 unit is OK',
    okCount_other: '{{okCount, number}} of {{count, number}} units are OK',
    offlineCount_one: '1 is offline and can’t report alarms',
    offlineCount_other: '{{count, number}} are offline and can’t report alarms',
    otherAlarms_one: 'Alarm in 1 more unit',
    otherAlarms_other: 'Alarms in {{count, number}} more units',
    allOffline: 'No unit is reporting',
    outdated: 'Showing the units as of {{time}}',
  },
  conditions: { ok: 'OK', offline: 'Offline', leak: 'Leak', smoke: 'Smoke' },
  conditionHints: {
    ok: 'The hub is online and reports no leak or smoke.',
    offline: 'Alarms from this unit can’t reach you until its hub is back online.',
    leak: 'A sensor in this unit has found water.',
    smoke: 'A detector in this unit has found smoke.',
  },
  units: {
    title: 'Units',
    showAll: 'Show all {{total, number}} units',
    search: 'Find a unit',
    searchExample: 'Such as {{name}}',
    status: 'Status',
    filters: {
      all: 'All {{total, number}}',
      alarm: 'Alarm {{total, number}}',
      offline: 'Offline {{total, number}}',
    },
    noMatch: 'No units match',
    clearFilter: 'Show all units',
    empty: {
      title: 'No units yet',
      message: 'Share the join code with the residents. Each home shows up here when it joins.',
    },
  },
  feed: { title: 'Alarm feed', over: 'Cleared', emptyHint: 'Leaks and smoke show up here at once' },
  waterCheck: {
    open: 'Ask units to check for water',
    askUnit: 'Ask to check for water',
    title: 'Water check',
    introduction:
      'Choose the units beside, above and below the leak. Those who live there are asked to look for water.',
    selectAll: 'Select all',
    selectNone: 'Clear',
    send_zero: 'Choose units to ask',
    send_one: 'Ask 1 unit',
    send_other: 'Ask {{count, number}} units',
    done_one: 'The unit has been asked to check for water.',
    done_other: '{{count, number}} units have been asked to check for water.',
  },
  removeUnit: {
    label: 'Remove unit',
    title: 'Remove {{name}}?',
    message:
      'Its alarms leave the feed and no longer reach you, and its detectors no longer sound with the building’s. It can join again until you replace the join code.',
    done: '{{name}} has been removed.',
  },
  settings: { open: 'Manage', title: 'Manage association' },
  joinCode: {
    title: 'Join code',
    hint: 'Residents enter it under Association in Varde. Anyone who has it can join.',
    share: 'Share join code',
    shareText:
      'Join {{name}} in the Varde app, so that we can warn each other of leaks and smoke. Open Association on the Safety tab and enter the code {{code}}',
  },
  replaceJoinCode: {
    label: 'Replace code',
    title: 'Replace the join code?',
    message: 'The current code stops working. Units that have already joined stay.',
    done: 'The join code has been replaced.',
  },
  managers: { title: 'Managers', notSignedIn: 'Hasn’t opened the association yet' },
  addManager: {
    title: 'Add a manager',
    message:
      'They get every leak and smoke alarm at once, and can do all that you can. They need no hub of their own.',
    submit: 'Add manager',
    done: 'The manager has been added.',
  },
  removeManager: {
    label: 'Remove manager',
    title: 'Remove {{name}}?',
    message: 'They lose access at once and get no more alarms from the units.',
    done: '{{name}} is no longer a manager.',
  },
  resign: {
    label: 'Step down as manager',
    title: 'Step down as manager?',
    message:
      'You lose access to {{name}} and get no more alarms from its units. Another manager can add you again.',
    done: 'You no longer manage {{name}}.',
  },
  delete: {
    label: 'Delete association',
    title: 'Delete {{name}}?',
    message:
      'Every unit is removed, and their smoke detectors no longer sound together. The alarm feed is deleted. This can’t be undone.',
    done: '{{name}} has been deleted.',
  },
  join: {
    title: 'Join your association',
    introduction:
      'Its managers hear of leaks and smoke in your home, and you are warned of smoke next door. Only what is listed below is shared.',
    codeHint: '8 letters and digits, from your board or caretaker.',
    unitName: 'Unit name',
    unitNameHint: 'What the building calls your home, such as 4B or H0402.',
    submit: 'Join association',
    done: 'Your home has joined {{name}}.',
    full: 'This association has reached its limit of {{limit, number}} units. Talk to its manager.',
  },
  residency: {
    unit: 'Your unit: {{name}}',
    joined: 'Joined {{date}}',
    hubOffline: {
      title: 'Your hub isn’t connected',
      message:
        'Your alarms don’t reach the association, and smoke next door won’t sound your detectors.',
    },
    none: {
      title: 'Not in an association',
      message: 'The home’s admin can join one with a code from the board or caretaker.',
    },
  },
  sharing: {
    shared: 'What is shared',
    private: 'What is never shared',
    topics: {
      status: { title: 'Unit name and status', subtitle: 'Managers see OK, alarm or offline' },
      alarms: {
        title: 'Leak and smoke alarms',
        subtitle: 'Managers see the room, the time and whether it is over',
      },
      sirens: {
        title: 'Smoke warnings',
        subtitle: 'All units’ detectors sound, without naming yours to the neighbours',
      },
      waterChecks: { title: 'Water checks', subtitle: 'Managers can ask you to look for water' },
      activity: {
        title: 'Life at home',
        subtitle: 'Motion, door lock, power use, climate and detector tests',
      },
      people: {
        title: 'People and history',
        subtitle: 'Members, contacts, notes and alarms from before you joined',
      },
      control: { title: 'Your devices', subtitle: 'Managers can’t see or control them' },
    },
  },
  leave: {
    label: 'Leave association',
    title: 'Leave {{name}}?',
    message:
      'You are no longer warned of smoke in other units, and managers no longer get your alarms. You need the join code to come back.',
    done: 'Your home has left {{name}}.',
  },
};
