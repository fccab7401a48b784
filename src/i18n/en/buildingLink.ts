export const buildingLink = {
  noModule: {
    title: 'No IO module yet',
    message:
      'With an IO module, your building’s management system can work the valve and see leak alarms.',
    pair: 'Pair an IO module',
  },
  module: {
    lastSeen: 'Last seen {{time}}',
    neverSeen: 'No report yet',
    offlineHint: 'Commands from the building system don’t arrive. Check the module’s power.',
  },
  permissionsTitle: 'The building system may',
  permissions: {
    valveCmd: {
      title: 'Control the valve',
      subtitle: 'Open and close, but never open during a leak',
    },
    silenceCmd: { title: 'Silence the alarm', subtitle: 'Water only, never smoke' },
    statusRead: {
      title: 'Read status',
      subtitle: 'Whether there is a leak, and whether the valve is closed',
    },
  },
  awaitingHub: {
    title: 'Not in effect yet',
    message: 'The hub follows the earlier choices until it is back online.',
  },
  lastCommand: {
    title: 'Last command',
    none: { title: 'No commands yet', subtitle: 'Refused ones show up here too' },
    statuses: { done: 'Done', refused: 'Refused', failed: 'Failed' },
    reasons: {
      notPermitted: 'The building system wasn’t allowed to do this.',
      superseded: 'The building system asked to close the valve at the same time. Closing wins.',
    },
  },
  terminals: {
    title: 'Signals',
    input: 'Input {{number}}',
    output: 'Output {{number}}',
    openInput: 'Request to open',
    closeInput: 'Request to close',
    silenceInput: 'Request to silence',
    leakOutput: 'Leak alarm',
    valveClosedOutput: 'Valve closed',
  },
};
