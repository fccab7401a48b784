export const alarms = {
  screenTitle: 'Alarm',
  titles: {
    leak: 'Water leak',
    smoke: 'Smoke alarm',
    motion: 'Motion detected',
    frost: 'Risk of frost',
    lowBattery: 'Low battery',
    hub: 'Hub offline',
    deviceNetwork: 'Devices offline',
    unavailable: 'Device offline',
    leftNetwork: 'Device offline',
    unresponsive: 'Device offline',
  },
  states: {
    active: 'Active',
    silenced: 'Silenced',
    acknowledged: 'Acknowledged',
    resolved: 'Resolved',
  },
  advice: {
    smoke: 'If there is a fire, get everyone out and call 110.',
    motion: 'If you suspect a break-in, stay outside and call the police on 112.',
    frost:
      'The room is below {{frostThreshold}} °C. Turn up the heat and close the windows before the pipes freeze.',
    lowBattery: 'Replace the battery soon, so the device keeps working.',
    hub: 'Check the hub’s power and network. Until it is back, no alarm can reach you.',
    deviceNetwork:
      'The hub can’t reach any of its devices, so it can’t react to water or smoke. Try restarting it.',
    unavailable:
      'The hub can’t reach this device. Check its power or battery, and its distance from the hub.',
    leftNetwork:
      'This device has left the hub’s network. Pair it again to have it protect your home.',
    unresponsive: 'This device hasn’t reported for more than a day. Check its battery.',
  },
  causes: {
    leak: {
      present: 'Sensor is still wet',
      unknown: 'Sensor was wet at last report',
      cleared: 'Sensor is dry again',
      hint: 'You can resolve this once the sensor is dry.',
    },
    smoke: {
      present: 'There is still smoke',
      unknown: 'There was smoke at the last report',
      cleared: 'The smoke has cleared',
      hint: 'You can resolve this once the smoke is gone.',
    },
    motion: {
      present: 'There is still motion',
      unknown: 'There was motion at the last report',
      cleared: 'The motion has stopped',
      hint: 'Resolve this once you know what it was.',
    },
    frost: {
      present: 'The room is still cold',
      unknown: 'The room was cold at the last report',
      cleared: 'The room has warmed up',
      hint: 'This resolves itself when the room warms up.',
    },
    lowBattery: {
      present: 'Battery is still low',
      unknown: 'Battery was low at the last report',
      cleared: 'Battery is fine again',
      hint: 'This resolves itself with a new battery.',
    },
    offline: {
      present: 'Still no contact',
      unknown: 'No contact at the last check',
      cleared: 'Back online',
      hint: 'This resolves itself when contact is back.',
    },
  },
  shutoff: {
    closing: 'Shutting off the water…',
    closed: 'Water shut off',
    failed: 'Valve did not close',
    overridden: 'Water turned back on',
    noValve: 'No valve to shut off the water',
    unconfirmed: 'Shut-off not confirmed',
    closeByHand: 'Close the main stopcock by hand now.',
  },
  audiences: {
    member: 'Household',
    manager: 'Building manager',
    neighbour: 'Neighbours',
    contact: 'Emergency contact',
    alarmCentre: 'Alarm centre',
  },
  deliveries: {
    loadFailed: 'Couldn’t load who has been notified.',
    accepted: '{{recipient}} notified',
    pending: '{{recipient}} not reached yet',
    failed: '{{recipient}} not reached',
    unavailable: '{{recipient}} can’t be notified',
  },
  timeline: {
    now: 'now',
    repeated: 'Went off again',
    firstRaised: 'First time: {{time}}',
    silenced: 'Sound turned off',
    silenceLimit: 'It starts again after {{minutes}} minutes if the smoke stays.',
    acknowledgedBy: 'Acknowledged by {{name}}',
    resolvedBy: 'Resolved by {{name}}',
    sourceRemoved: 'The device or the hub was removed.',
    note: '“{{note}}”',
  },
  escalation: {
    next: '{{recipient}} is alerted next',
    hint: 'Acknowledge if you are handling this.',
    nobody: 'Varde has no emergency contact or alarm centre to alert. Call for help yourself.',
  },
  acknowledge: 'Acknowledge',
  silence: 'Silence',
  silencedNeighboursOnly:
    'The neighbours’ sirens have stopped. Your hub can’t be reached, so silence your own detectors by hand.',
  otherAlarm: 'Also open: {{alarm}}',
  resolve: {
    action: 'Resolve',
    title: 'Resolve the alarm',
    noteLabel: 'Note (optional)',
    notePlaceholder: 'What happened, and what did you do?',
    noteHint: 'Only your household can see the note.',
    valveStaysClosed:
      'Resolving doesn’t turn the water back on. You open the valve yourself afterwards.',
    confirm: 'Resolve alarm',
    waterIsOff: 'The water is still off. Open the valve when you’re ready.',
  },
  call: {
    fireService: 'Call 110',
    contact: 'Call emergency contact',
    title: 'Who do you want to call?',
    failed: 'The call couldn’t be started. Dial {{phoneNumber}} yourself.',
    empty: 'No emergency contacts yet',
    emptyMember: 'The home’s admin can add them.',
    add: 'Add a contact',
  },
  removal: {
    stuck:
      'Have you checked, and all is well? The sensor may be stuck. Removing it ends this alarm.',
    unresponsive:
      'This device has stopped reporting. If it is broken or gone, removing it ends this alarm.',
    action: 'Remove device',
    adminOnly: 'Ask the home’s admin to remove it.',
  },
  building: {
    title: 'Smoke in the building',
    ended: 'The building alarm has ended',
    unconfirmed: 'Varde can’t tell right now whether it is over.',
    endedAdvice:
      'Varde is no longer passing on an alarm. If you still see or smell smoke, get out and call 110.',
    detected: 'Smoke detected in another home',
    steps: {
      leave: 'Get everyone out, and close the doors behind you.',
      stairs:
        'Don’t use the lift. If the stairway has smoke in it, stay inside with the door closed.',
      call: 'Call 110 if you see fire or smoke.',
    },
    silenceHint: 'Silence stops the sirens in your home only.',
  },
};
