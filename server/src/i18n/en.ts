export const en = {
  locale: 'en-GB',
  dateTime:
    '{{instant, datetime(day: numeric; month: long)}} at {{instant, datetime(timeStyle: short)}}',
  signIn: {
    title: '{{code}} is your Varde sign-in code',
    body: 'Your sign-in code is {{code}}\n\nIt works once, for the next 10 minutes. If you did not ask for it, you can ignore this email.',
  },
  invitation: {
    title: '{{inviter}} invited you to {{home}}',
    body: 'Sign in to the Varde app as {{email}} to accept. You will get the alarms from {{home}} and can control its devices.',
  },
  managerAdded: {
    title: 'You now manage {{association}}',
    body: '{{inviter}} added you as a manager. Sign in to the Varde app as {{email}} to see the units and their leak and smoke alarms.',
  },
  contactTest:
    'Test from Varde: {{inviter}} has made you an emergency contact for {{home}}, {{address}}. You will get a text if nobody there answers a smoke alarm. You do not need to do anything now.',
  alarm: {
    leak: {
      title: 'Water leak at {{home}}',
      body: '{{source}} detected water on {{time}}.',
      cleared: 'The sensor is dry now.',
    },
    smoke: {
      title: 'Smoke at {{home}}',
      body: '{{source}} detected smoke on {{time}}.',
      cleared: 'The smoke has cleared.',
      advice: 'Get everyone out, and call 110 if there is a fire.',
    },
    motion: { title: 'Motion at {{home}}', body: '{{source}} detected motion on {{time}}.' },
    offline: {
      title: 'Device offline at {{home}}',
      body: '{{source}} has stopped reporting and cannot protect your home. Check its battery or power.',
    },
    lowBattery: { title: 'Low battery at {{home}}', body: '{{source}} needs a new battery soon.' },
    frost: {
      title: 'Risk of frost at {{home}}',
      body: '{{source}} measures less than 4 °C. Turn up the heating so that the pipes do not freeze.',
    },
    hub: {
      title: 'Hub offline at {{home}}',
      body: 'Alarms cannot reach you while the hub is offline. Check its power and network. As long as it has power, it still shuts off the water in a leak.',
    },
    deviceNetwork: {
      title: 'No contact with the devices at {{home}}',
      body: 'The hub cannot hear your sensors or close the valve. Restart it, and check that its Zigbee adapter is plugged in.',
    },
    hubName: 'The hub',
    ended: '{{source}} raised this alarm on {{time}}, while the hub was offline. It is over now.',
    reminderTitle: 'Nobody has answered the water leak at {{home}}',
    valveRecoveryTitle: 'The valve has now closed at {{home}}',
    valveFailureTitle: 'Valve did not close at {{home}}',
  },
  shutoff: {
    closing: 'The water is being shut off.',
    closed: 'The water is shut off.',
    failed: 'The water may still be running. Shut off the main stopcock by hand.',
    overridden: 'The water has been turned back on.',
    noValve: 'No valve is connected. Shut off the main stopcock by hand.',
  },
  escalation: {
    contact:
      'Varde: Smoke alarm at {{location}} on {{time}}. Nobody in the household has answered.',
    advice: 'Try to reach them, and call 110 if you suspect a fire.',
    cleared: 'The smoke has cleared, but please check on them.',
  },
  allClear: {
    title: 'Smoke alarm over at {{location}}',
    cleared: 'All clear: the detectors no longer report smoke.',
    closed: 'The household has closed the alarm.',
    unknownTitle: 'No more updates on the smoke alarm at {{location}}',
    unknown:
      'A unit has left the association, so Varde cannot tell you when it is over. There may still be smoke. Call 110 if you suspect a fire.',
  },
  forwarded: {
    leak: 'Water leak in {{unit}}',
    smoke: 'Smoke in {{unit}}',
    body: '{{location}}. Detected on {{time}}.',
  },
  buildingSmoke: {
    title: 'Smoke in the building',
    body: 'Smoke was detected in another unit of {{association}} on {{time}}.',
  },
  waterCheck: {
    title: 'Please check for water',
    body: '{{association}} is tracing a leak. Look for water on your ceilings, walls and floors.',
  },
  deviceFailure: {
    relockFailed: {
      title: 'The door did not lock at {{home}}',
      body: '{{source}} did not lock again by itself. Check that the door is closed, and lock it.',
    },
    closeFailed: {
      title: 'Valve test failed at {{home}}',
      body: '{{source}} did not close during its test and may not stop a leak. Check the valve.',
    },
    openFailed: {
      title: 'The water may be off at {{home}}',
      body: '{{source}} did not open again after its test. Open it from the app or by hand.',
    },
  },
};
